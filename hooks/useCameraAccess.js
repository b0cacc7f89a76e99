import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Asks for the camera, and reads the permission again whenever the app returns
 * to the foreground, as it does from the system settings.
 * @returns {'pending' | 'granted' | 'denied'}
 */
export function useCameraAccess() {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        getPermission();
      }
    });
    return () => subscription.remove();
  }, [getPermission]);

  if (!permission) {
    return 'pending';
  }
  return permission.granted ? 'granted' : 'denied';
}
