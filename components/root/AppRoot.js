import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { DeviceServicesProvider } from '../../contexts/DeviceServicesContext';

// RootStack hides the splash screen once fonts and the session are loaded.
SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../../app', true, /\.js$/);

export function AppRoot({ deviceServices }) {
  return (
    <DeviceServicesProvider services={deviceServices}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesProvider>
  );
}
