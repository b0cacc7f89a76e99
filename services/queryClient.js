import { QueryClient } from '@tanstack/react-query';

const MAX_OFFLINE_RETRY_COUNT = 3;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // An offline retry waits for reconnection. Other errors offer Retry.
        retry: (failureCount, error) =>
          error.code === 'offline' && failureCount < MAX_OFFLINE_RETRY_COUNT,
        retryDelay: 100,
      },
      // A write fails at once when offline, so that none is replayed unseen.
      mutations: { networkMode: 'always' },
    },
  });
}
