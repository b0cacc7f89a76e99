import { useQuery } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';
import { useMatchMutation } from './useMatchMutation';

/** @typedef {import('../services/apiTypes').components['schemas']['JourneyOverview']} JourneyOverview */
/** @typedef {import('../services/apiTypes').components['schemas']['AvoidList']} AvoidList */

const JOURNEY_QUERY_KEY = createMatchQueryKey('journey');

/** @returns {import('@tanstack/react-query').UseQueryResult<JourneyOverview>} */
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

/** @returns {import('@tanstack/react-query').UseQueryResult<AvoidList>} */
export function useAvoidList() {
  const api = useApi();

  return useQuery({
    queryKey: ['avoidList'],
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
