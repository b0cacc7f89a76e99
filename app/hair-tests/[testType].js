export { HairTestScreen as default } from '../../components/hairTests/HairTestScreen';
