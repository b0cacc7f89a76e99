export { SafetyScoresScreen as default } from '../components/ingredients/SafetyScoresScreen';
