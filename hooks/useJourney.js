import { useQuery } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';
import { useMatchMutation } from './useMatchMutation';

const JOURNEY_QUERY_KEY = createMatchQueryKey('journey');

export function useJourney() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: JOURNEY_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/journey', { signal }),
    enabled: isSignedIn,
    ...persistQueryIn('account'),
  });
}

export function useAvoidList() {
  const api = useApi();

  return useQuery({
    queryKey: ['avoid-list'],
    queryFn: ({ signal }) => api.get('/journey/avoid-list', { signal }),
    ...persistQueryIn('account'),
  });
}

export function useStartJourney() {
  const api = useApi();
  return useMatchMutation(JOURNEY_QUERY_KEY, () => api.post('/journey'));
}

export function useChangeJourneyStatus() {
  const api = useApi();
  return useMatchMutation(JOURNEY_QUERY_KEY, status =>
    api.patch('/journey', { status })
  );
}

export function useSaveCheckIn(checkInId) {
  const api = useApi();
  return useMatchMutation(JOURNEY_QUERY_KEY, checkIn =>
    api.put(`/journey/check-ins/${checkInId}`, checkIn)
  );
}

export function useDeleteCheckIn(checkInId) {
  const api = useApi();
  return useMatchMutation(JOURNEY_QUERY_KEY, () =>
    api.delete(`/journey/check-ins/${checkInId}`)
  );
}
