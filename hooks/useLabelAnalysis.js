import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';

/** @typedef {import('../services/apiTypes').components['schemas']['LabelAnalysis']} LabelAnalysis */

/**
 * A query, because the analysis writes nothing and follows the user's profile.
 * @returns {import('@tanstack/react-query').UseQueryResult<LabelAnalysis>}
 */
export function useLabelAnalysis(text) {
  const api = useApi();

  return useQuery({
    queryKey: createMatchQueryKey('label', text),
    queryFn: ({ signal }) => api.post('/labels/analyze', { text }, { signal }),
    enabled: text !== null,
  });
}
