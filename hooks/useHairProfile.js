import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import {
  createMatchQueryKey,
  invalidateMatchQueries,
} from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['HairProfile']} HairProfile */
/** @typedef {import('../services/apiTypes').components['schemas']['HistoryPage']} HistoryPage */
/** @typedef {import('../services/apiTypes').components['schemas']['HairTestLevels']} HairTestLevels */

// Whatever makes a profile version also invalidates the match queries.
const PROFILE_QUERY_KEY = createMatchQueryKey('hairProfile');
const HISTORY_QUERY_KEY = createMatchQueryKey('profileHistory');
const TEST_LEVELS_QUERY_KEY = ['hairTestLevels'];

async function fetchProfile(api, signal) {
  try {
    return await api.get('/profile', { signal });
  } catch (error) {
    if (error.code === 'no_profile') {
      return null;
    }
    throw error;
  }
}

/**
 * The current profile, which is null before the first scan.
 * @returns {import('@tanstack/react-query').UseQueryResult<HairProfile | null>}
 */
export function useHairProfile() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) => fetchProfile(api, signal),
    enabled: isSignedIn,
    ...persistQueryIn('account'),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<{pages: HistoryPage[]}>} */
export function useProfileHistory() {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/profile/history', {
        params: { beforeVersion: pageParam },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextBeforeVersion,
    ...persistQueryIn('account'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<HairTestLevels>} */
export function useHairTestLevels() {
  const api = useApi();

  return useQuery({
    queryKey: TEST_LEVELS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/hair-tests', { signal }),
    ...persistQueryIn('account'),
  });
}

/** Takes `{ type, value }`. The value 'unknown' records a skip. */
export function useRecordHairTest() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: result => api.post('/hair-tests', result),
    onSuccess: async (levels, { value }) => {
      if (value === 'unknown') {
        return;
      }
      await queryClient.cancelQueries({ queryKey: TEST_LEVELS_QUERY_KEY });
      queryClient.setQueryData(TEST_LEVELS_QUERY_KEY, levels);
      invalidateMatchQueries(queryClient);
    },
  });
}
