import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';

/** @typedef {import('../services/apiTypes').components['schemas']['Ad']} Ad */

const STALE_TIME_MS = 60 * 60 * 1000;

/**
 * Returns the house banners: none while loading or after a failure.
 * @returns {Ad[]}
 */
export function useAds() {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['ads'],
    queryFn: ({ signal }) => api.get('/ads', { signal }),
    staleTime: STALE_TIME_MS,
  });

  return data?.ads ?? [];
}
