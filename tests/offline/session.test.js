import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button, QueryView, Screen, Text } from '../../components/ui';
import { useApi, useAuth } from '../../contexts/AuthContext';
import { persistQueryIn } from '../../services/queryPersistence';
import {
  createSignInReplies,
  DESTINATION_ROUTES,
  enterCode,
  pressButton,
  requestCode,
} from '../signIn/support';
import {
  replyNever,
  replyOffline,
  replyTimeout,
  replyWithError,
} from '../support/mockApi';
import {
  advanceTime,
  renderApp,
  setNetworkConnected,
  TEST_CREDENTIALS,
} from '../support/renderApp';

const SIX_WEEKS_MS = 42 * 24 * 60 * 60 * 1000;
const BANNER_TEXT = /You're offline/;
const UNAUTHORIZED = replyWithError(401, 'token_expired', 'Sign in again.');

function NotesScreen() {
  const api = useApi();
  const { isSignedIn, signOut } = useAuth();
  const query = useQuery({
    queryKey: ['notes'],
    queryFn: () => api.get('/notes'),
    enabled: isSignedIn,
    ...persistQueryIn('account'),
  });
  return (
    <Screen title={isSignedIn ? 'Signed in' : 'Guest'}>
      <QueryView query={query}>{notes => <Text>{notes}</Text>}</QueryView>
      <Button label='Sign out' onPress={signOut} />
    </Screen>
  );
}

function renderNotes({ replies, ...options } = {}) {
  return renderApp('/notes', {
    routes: {
      ...DESTINATION_ROUTES,
      notes: NotesScreen,
      '(tabs)/home': NotesScreen,
    },
    replies: { 'GET /notes': 'Curl pattern 3B', ...replies },
    ...options,
  });
}

async function renderSavedNotes() {
  const app = await renderNotes();
  await screen.findByText('Curl pattern 3B');
  await advanceTime(2000);
  return app;
}

describe('offline', () => {
  test('a cold start six weeks later is signed in and readable', async () => {
    const { deviceServices } = await renderSavedNotes();
    screen.unmount();
    jest.setSystemTime(Date.now() + SIX_WEEKS_MS);

    await renderNotes({ deviceServices, isOffline: true });

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Signed in')).toBeOnTheScreen();
    expect(screen.getByText('Curl pattern 3B')).toBeOnTheScreen();
  });

  test('the banner follows the network', async () => {
    await renderSavedNotes();

    await setNetworkConnected(false);
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

    await setNetworkConnected(true);
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('the screen loads by itself once the API is reachable again', async () => {
    const { api } = await renderNotes({ isOffline: true });
    await screen.findByText(BANNER_TEXT);

    api.setReachable(true);
    await advanceTime(5000);

    expect(await screen.findByText('Curl pattern 3B')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('a timeout offers Retry', async () => {
    const { api, user } = await renderNotes({
      replies: { 'GET /notes': replyTimeout() },
    });
    await screen.findByText(/That took too long/);

    api.setReplies({ 'GET /notes': 'Curl pattern 3B' });
    await pressButton(user, 'Retry');

    expect(await screen.findByText('Curl pattern 3B')).toBeOnTheScreen();
  });
});

describe('an unreadable secure store', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());

  async function renderColdStart(deviceServices) {
    screen.unmount();
    await renderNotes({ deviceServices, isOffline: true });
    await advanceTime(2000);
  }

  test('is read again at once', async () => {
    const { deviceServices } = await renderSavedNotes();
    jest
      .spyOn(deviceServices.tokenStore, 'load')
      .mockRejectedValueOnce(new Error('Keystore busy'));

    await renderColdStart(deviceServices);

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  test('leaves the session and its cache for the next launch', async () => {
    const { deviceServices } = await renderSavedNotes();
    const load = jest
      .spyOn(deviceServices.tokenStore, 'load')
      .mockRejectedValue(new Error('Keystore busy'));
    await renderColdStart(deviceServices);
    load.mockRestore();

    await renderColdStart(deviceServices);

    expect(screen.getByText('Curl pattern 3B')).toBeOnTheScreen();
  });
});

describe('token refresh', () => {
  test('stores the new tokens with a new idempotency key', async () => {
    const { deviceServices } = await renderNotes({
      replies: {
        'GET /notes': ({ token }) =>
          token === 'access-2' ? 'Fresh' : UNAUTHORIZED,
        'POST /auth/refresh': {
          accessToken: 'access-2',
          refreshToken: 'refresh-2',
        },
      },
    });
    await screen.findByText('Fresh');

    const credentials = await deviceServices.tokenStore.load();
    expect(credentials.refreshToken).toBe('refresh-2');
    expect(credentials.refreshKey).not.toBe(TEST_CREDENTIALS.refreshKey);
  });

  test('a network failure signs nobody out', async () => {
    const { deviceServices } = await renderNotes({
      replies: {
        'GET /notes': UNAUTHORIZED,
        'POST /auth/refresh': replyOffline(),
      },
    });

    await advanceTime(60_000);

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
    expect(await deviceServices.tokenStore.load()).toEqual(TEST_CREDENTIALS);
  });

  test('a refusal signs the user out and says so', async () => {
    await renderNotes({
      replies: {
        'GET /notes': UNAUTHORIZED,
        'POST /auth/refresh': UNAUTHORIZED,
      },
    });

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/onboarding');
  });
});

describe('sign-out', () => {
  async function signOut(user) {
    await pressButton(user, 'Sign out');
    await screen.findByText('Continue as guest');
    await advanceTime(2000);
  }

  test('revokes the session and leaves no screen to go back to', async () => {
    const { api, user } = await renderSavedNotes();

    await signOut(user);

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
      { token: 'refresh-1' },
    ]);
    expect(router.canGoBack()).toBe(false);
  });

  test('removes the tokens, cache and photos, also when offline', async () => {
    const { deviceServices, user } = await renderSavedNotes();
    await setNetworkConnected(false);

    await signOut(user);

    expect(await deviceServices.tokenStore.load()).toBeNull();
    expect([...deviceServices.keyValueStorage.items.keys()]).toEqual([
      'hasCompletedOnboarding',
    ]);
    expect(deviceServices.clearLocalMedia).toHaveBeenCalled();
  });

  test('leaves nothing for the next account to see', async () => {
    const { api, user } = await renderSavedNotes();
    await signOut(user);
    api.setReplies({
      ...createSignInReplies({ id: 'another-account' }),
      'GET /notes': replyNever(),
    });

    await pressButton(user, 'Sign in with email');
    await requestCode(user, 'noor@example.com');
    await enterCode();

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
    expect(screen.queryByText('Curl pattern 3B')).toBeNull();
  });
});
