import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { createTestDeviceServices } from '../support/deviceServices';
import { renderApp, TEST_CREDENTIALS } from '../support/renderApp';
import {
  createSignInReplies,
  DESTINATION_ROUTES as routes,
  enterCode,
  pressButton,
  requestCode,
} from './support';

test('a new install opens on three intro cards', async () => {
  await renderApp('/', { isNewInstall: true, routes });

  expect(await screen.findByText('Get to know your hair')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(3);
});

test('swiping selects the dot of the visible card', async () => {
  await renderApp('/', { isNewInstall: true, routes });

  fireEvent.scroll(await screen.findByTestId('intro-cards'), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
  });

  expect(screen.getByRole('tab', { name: 'Page 2 of 3' })).toBeSelected();
});

test('a guest lands in the catalog', async () => {
  const { user } = await renderApp('/', { isNewInstall: true, routes });

  await pressButton(user, 'Continue as guest');

  expect(await screen.findByText('Catalogue screen')).toBeOnTheScreen();
});

test('a returning guest skips onboarding', async () => {
  const { user, deviceServices } = await renderApp('/', {
    isNewInstall: true,
    routes,
  });
  await pressButton(user, 'Continue as guest');
  screen.unmount();

  await renderApp('/', { deviceServices, routes });

  expect(screen).toHavePathname('/catalog');
});

test('signing in to an existing account leads to Home with no way back', async () => {
  const { user } = await renderApp('/', {
    isNewInstall: true,
    replies: createSignInReplies(),
    routes,
  });

  await pressButton(user, 'Sign in with email');
  await requestCode(user);
  await enterCode();

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('a signed-in user opens on Home', async () => {
  await renderApp('/', { routes });

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});

test('a reinstall ignores tokens left in the keychain', async () => {
  const deviceServices = createTestDeviceServices({
    credentials: TEST_CREDENTIALS,
    isNewInstall: true,
  });

  await renderApp('/', { deviceServices, routes });

  expect(screen).toHavePathname('/onboarding');
  expect(await deviceServices.tokenStore.load()).toBeNull();
});
