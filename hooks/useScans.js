import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { invalidateMatchQueries } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['Scan']} Scan */

const SCANS_QUERY_KEY = ['scans'];

function createScanQueryKey(scanId) {
  return [...SCANS_QUERY_KEY, scanId];
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Scan>} */
export function useScan(scanId) {
  const api = useApi();

  return useQuery({
    queryKey: createScanQueryKey(scanId),
    queryFn: ({ signal }) =>
      api.get(`/scans/${encodeURIComponent(scanId)}`, { signal }),
    ...persistQueryIn('account'),
  });
}

/** Takes `{ photoUrls, idempotencyKey }`. */
export function useCreateScan() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ photoUrls, idempotencyKey }) =>
      api.post(
        '/scans',
        { photoUrls },
        { headers: { 'Idempotency-Key': idempotencyKey } }
      ),
    /** @param {Scan} scan */
    onSuccess: scan => {
      // Earlier scans are no longer current.
      queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY });
      queryClient.setQueryData(createScanQueryKey(scan.id), scan);
      invalidateMatchQueries(queryClient);
    },
  });
}

/** Takes the confirmed or corrected values, as in `{ thickness: 'fine' }`. */
export function useCorrectScan(scanId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = createScanQueryKey(scanId);

  return useMutation({
    // Answers given in quick succession reach the server in order.
    scope: { id: `scan-${scanId}` },
    mutationFn: values => api.patch(`/scans/${scanId}`, values),
    onSuccess: async scan => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, scan);
      invalidateMatchQueries(queryClient);
    },
    onError: error => {
      if (error.code === 'scan_superseded') {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
