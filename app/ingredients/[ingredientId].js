export { IngredientScreen as default } from '../../components/ingredients/IngredientScreen';
