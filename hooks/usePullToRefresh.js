import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { sizes } from '../theme';
import { useIsOnline } from './useIsOnline';

/** Returns the `refreshControl` element of a scroll view, if it can refresh. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // A refetch stays paused, and its promise pending, while offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      progressViewOffset={sizes.header}
      tintColor={colors.contentAccent}
      colors={[colors.contentAccent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
