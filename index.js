import { registerRootComponent } from 'expo';

import { AppRoot } from './components/root/AppRoot';
import { createDeviceServices } from './services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');
}

const deviceServices = createDeviceServices(apiUrl);

registerRootComponent(() => <AppRoot deviceServices={deviceServices} />);
