import { ErrorState, OfflineState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** What stands in for a React Query result that has no data yet. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }) {
  if (query.isPaused) return <OfflineState />;
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}

/** Calls `children` with the query's data, which stays through a failed refetch. */
export function QueryView({ query, skeleton, children }) {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
