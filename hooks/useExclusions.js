import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../components/ui';
import { useApi, useAuth } from '../contexts/AuthContext';
import { invalidateMatchQueries } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['Exclusions']} Exclusions */

const EXCLUSIONS_QUERY_KEY = ['exclusions'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Exclusions>} */
export function useExclusions() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: EXCLUSIONS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/exclusions', { signal }),
    enabled: isSignedIn,
    // A save replaces the whole list, so it must start from the current one.
    staleTime: 0,
    ...persistQueryIn('account'),
  });
}

/** Edits `savedExclusions`. A change shows at once, and reverts if its save fails. */
export function useExclusionsEditor(savedExclusions) {
  const api = useApi();
  const queryClient = useQueryClient();

  const save = useMutation({
    // Saves of one scope run in order.
    scope: { id: 'exclusions' },
    mutationFn: ({ groups, ingredients }) =>
      api.put('/exclusions', {
        groups,
        ingredientIds: ingredients.map(ingredient => ingredient.id),
      }),
    onSuccess: async exclusions => {
      await queryClient.cancelQueries({ queryKey: EXCLUSIONS_QUERY_KEY });
      queryClient.setQueryData(EXCLUSIONS_QUERY_KEY, exclusions);
      invalidateMatchQueries(queryClient);
    },
    onError: showErrorToast,
  });
  const { groups, ingredients } = save.isPending
    ? save.variables
    : savedExclusions;

  function setGroupExcluded(group, isExcluded) {
    const otherGroups = groups.filter(other => other !== group);
    save.mutate({
      ingredients,
      groups: isExcluded ? [...otherGroups, group] : otherGroups,
    });
  }

  function setIngredientExcluded(ingredient, isExcluded) {
    const others = ingredients.filter(other => other.id !== ingredient.id);
    save.mutate({
      groups,
      ingredients: isExcluded ? [...others, ingredient] : others,
    });
  }

  return { groups, ingredients, setGroupExcluded, setIngredientExcluded };
}
