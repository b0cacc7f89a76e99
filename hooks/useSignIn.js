import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { toApiError } from '../services/apiError';
import { ACCOUNT_QUERY_KEY } from './useAccount';

/** @typedef {import('../services/apiTypes').components['schemas']['CodeReceipt']} CodeReceipt */
/** @typedef {import('../services/apiTypes').components['schemas']['User']} User */

/** @returns {import('@tanstack/react-query').UseMutationResult<CodeReceipt>} */
export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: email => api.post('/auth/code', { email }),
  });
}

/**
 * Signs in with `{ email, code }`, and resolves to the account.
 * @returns {import('@tanstack/react-query').UseMutationResult<User>}
 */
export function useVerifyCode() {
  const api = useApi();
  const { signIn } = useAuth();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ email, code }) => {
      const verification = await api.post('/auth/verify', { email, code });
      await signIn(verification).catch(error => {
        throw toApiError(error);
      });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, verification.user);
      return verification.user;
    },
  });
}
