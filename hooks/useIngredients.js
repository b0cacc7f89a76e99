import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['Ingredient']} Ingredient */
/** @typedef {import('../services/apiTypes').components['schemas']['IngredientSummary']} IngredientSummary */
/** @typedef {import('../services/apiTypes').components['schemas']['RubricRow']} RubricRow */

/** @returns {import('@tanstack/react-query').UseQueryResult<Ingredient>} */
export function useIngredient(ingredientId) {
  const api = useApi();

  return useQuery({
    queryKey: ['ingredients', ingredientId],
    queryFn: ({ signal }) =>
      api.get(`/ingredients/${encodeURIComponent(ingredientId)}`, { signal }),
    ...persistQueryIn('catalog'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<IngredientSummary[]>} */
export function useIngredientSearch(search) {
  const api = useApi();

  return useQuery({
    queryKey: ['ingredientSearch', search],
    queryFn: ({ signal }) =>
      api.get('/ingredients', { params: { search }, signal }),
    select: reply => reply.ingredients,
    placeholderData: keepPreviousData,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<RubricRow[]>} */
export function useSafetyRubric() {
  const api = useApi();

  return useQuery({
    queryKey: ['safetyRubric'],
    queryFn: ({ signal }) => api.get('/safety-rubric', { signal }),
    select: reply => reply.rows,
    ...persistQueryIn('catalog'),
  });
}
