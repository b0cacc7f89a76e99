export { LabelCheckScreen as default } from '../components/labelCheck/LabelCheckScreen';
