export { MyHairScreen as default } from '../../components/myHair/MyHairScreen';
