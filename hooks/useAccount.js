import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { invalidateMatchQueries } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['User']} User */

export const ACCOUNT_QUERY_KEY = ['account'];

/** @returns {import('@tanstack/react-query').UseQueryResult<User>} */
export function useAccount() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: isSignedIn,
    ...persistQueryIn('account'),
  });
}

export function useUpdateAccount() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    // Saves of one scope run in order, so the last response is the newest.
    scope: { id: 'account' },
    mutationFn: changes => api.patch('/me', changes),
    onSuccess: async (account, changes) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      if ('chemicallyTreated' in changes) {
        invalidateMatchQueries(queryClient);
      }
    },
  });
}
