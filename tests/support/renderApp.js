import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { DeviceServicesProvider } from '../../contexts/DeviceServicesContext';
import { createTestDeviceServices } from './deviceServices';
import { mockApi } from './mockApi';
import { emitNetworkState } from './mockNetwork';
import { openSockets } from './mockSocket';

export const TEST_ACCOUNT = {
  id: '6f1c2b9e-3f0a-4a57-9d1e-0c5b7a1e2d10',
  email: 'amara@example.com',
  displayName: 'Amara',
  gender: null,
  chemicallyTreated: false,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const TEST_CREDENTIALS = {
  accountId: TEST_ACCOUNT.id,
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  refreshKey: 'key-1',
};

let currentApi;

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function setNetworkConnected(isConnected) {
  currentApi.setReachable(isConnected);
  await act(async () => emitNetworkState({ isConnected }));
}

export async function emitSocketEvent(eventName, payload) {
  await act(async () =>
    openSockets.forEach(socket => socket.receiveEvent(eventName, payload))
  );
}

function createAccountReplies(initialAccount) {
  let account = initialAccount;
  return {
    'GET /health': {},
    'GET /me': () => account,
    'PATCH /me': ({ body }) => (account = { ...account, ...body }),
    'POST /auth/sign-out': '',
  };
}

/**
 * Renders the real routes and providers at `url`, under fake timers.
 * `replies` go to `mockApi`; `routes` replace or add files of app/.
 */
export async function renderApp(
  url,
  {
    replies,
    account,
    routes = {},
    isGuest = false,
    isNewInstall = false,
    isOffline = false,
    deviceServices = createTestDeviceServices({
      credentials: isGuest || isNewInstall ? null : TEST_CREDENTIALS,
      isNewInstall,
    }),
  } = {}
) {
  const api = mockApi({
    ...createAccountReplies({ ...TEST_ACCOUNT, ...account }),
    ...replies,
  });
  api.setReachable(!isOffline);
  currentApi = api;

  renderRouter(
    { appDir: 'app', overrides: routes },
    {
      initialUrl: url,
      wrapper: ({ children }) => (
        <DeviceServicesProvider services={deviceServices}>
          {children}
        </DeviceServicesProvider>
      ),
    }
  );
  await advanceTime(0);

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { api, deviceServices, user };
}
