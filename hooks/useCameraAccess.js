import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * The camera permission, read again whenever the app returns to the foreground,
 * as it does from the system settings. `permission` is null until it is known.
 */
export function useCameraAccess({ requestsOnMount = false } = {}) {
  const [permission, requestPermission, getPermission] = useCameraPermissions({
    request: requestsOnMount,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        getPermission();
      }
    });
    return () => subscription.remove();
  }, [getPermission]);

  return { permission, requestPermission };
}
