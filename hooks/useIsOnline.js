import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = listener => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** False while the device has no network or the API is unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
