export { ProfileSetupScreen as default } from '../components/profileSetup/ProfileSetupScreen';
