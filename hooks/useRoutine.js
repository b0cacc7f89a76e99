import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['Routine']} Routine */

/** @returns {import('@tanstack/react-query').UseQueryResult<Routine>} */
export function useRoutine() {
  const api = useApi();

  return useQuery({
    queryKey: createMatchQueryKey('routine'),
    queryFn: ({ signal }) => api.get('/routine', { signal }),
    ...persistQueryIn('account'),
  });
}
