export { ProfileHistoryScreen as default } from '../components/hairProfile/ProfileHistoryScreen';
