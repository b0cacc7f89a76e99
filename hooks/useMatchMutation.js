import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateMatchQueries } from '../services/matchQueries';

/**
 * A mutation that changes matches or recommendations, and whose reply is the
 * new data of the query with `queryKey`.
 */
export function useMatchMutation(queryKey, mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: async data => {
      invalidateMatchQueries(queryClient);
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, data);
    },
  });
}
