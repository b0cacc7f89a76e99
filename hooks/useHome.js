import { useQuery } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['Home']} Home */

/**
 * The top matches of every category and the Journey's progress, in one request.
 * @returns {import('@tanstack/react-query').UseQueryResult<Home>}
 */
export function useHome() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: createMatchQueryKey('home'),
    queryFn: ({ signal }) => api.get('/home', { signal }),
    enabled: isSignedIn,
    ...persistQueryIn('account'),
  });
}
