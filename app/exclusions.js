export { ExclusionsScreen as default } from '../components/exclusions/ExclusionsScreen';
