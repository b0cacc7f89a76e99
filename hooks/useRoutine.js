import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

export function useRoutine() {
  const api = useApi();

  return useQuery({
    queryKey: createMatchQueryKey('routine'),
    queryFn: ({ signal }) => api.get('/routine', { signal }),
    ...persistQueryIn('account'),
  });
}
