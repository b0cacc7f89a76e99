import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Returns the house banners: none while loading or after a failure. */
export function useAds() {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['ads'],
    queryFn: ({ signal }) => api.get('/ads', { signal }),
    staleTime: STALE_TIME_MS,
  });

  return data?.ads ?? [];
}
