import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Refetches `query` if it is stale when its screen regains focus. */
export function useRefetchOnFocus({ isStale, refetch }) {
  const navigation = useNavigation();

  useEffect(() => {
    if (isStale) {
      return navigation.addListener('focus', () =>
        refetch({ cancelRefetch: false })
      );
    }
  }, [navigation, isStale, refetch]);
}
