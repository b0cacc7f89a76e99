import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppRoot } from '../components/root/AppRoot';
import { createDeviceServices } from '../services/device';
import { createBrowserServices } from './standIns';

const API_PORT = 8000;

function createPhoneServices() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
}

// The end-to-end tests set `apiUrl` at run time, so one export serves any port.
function createPreviewServices() {
  return createBrowserServices(
    localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`
  );
}

const deviceServices =
  Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();

registerRootComponent(() => <AppRoot deviceServices={deviceServices} />);
