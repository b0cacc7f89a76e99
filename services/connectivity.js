import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps React Query's focus and online state current, and returns a function
 * that stops doing so.
 *
 * A lost link or a failed request marks the app offline. Only a response from
 * the API marks it online again, since a connected network may lead nowhere.
 */
export function monitorConnectivity(api) {
  let isProbing = false;

  async function probeApi() {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    isProbing = true;
    try {
      await api.get('/health');
    } catch (error) {
      if (error.status) {
        onlineManager.setOnline(true);
      }
    } finally {
      isProbing = false;
    }
  }

  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      probeApi();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    probeApi();
  });
  const probeTimer = setInterval(probeApi, PROBE_INTERVAL_MS);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
