import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { createApiClient } from '../../services/apiClient';
import {
  mockApi,
  replyOffline,
  replyTimeout,
  replyWithError,
} from '../support/mockApi';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHORIZED = replyWithError(401, 'token_expired', 'Sign in again.');

function createClient(replies, { isGuest = false } = {}) {
  const server = mockApi({
    'GET /shelf': ({ token }) =>
      token === 'access-2' ? ['mask'] : UNAUTHORIZED,
    'POST /auth/refresh': NEW_TOKENS,
    ...replies,
  });
  let tokens = isGuest
    ? null
    : {
        accessToken: 'access-1',
        refreshToken: 'refresh-1',
        refreshKey: 'key-1',
      };
  const onSessionExpired = jest.fn();
  const api = createApiClient({
    apiUrl: 'https://api.test',
    getTokens: () => tokens,
    onTokensRefreshed: newTokens => {
      tokens = newTokens;
    },
    onSessionExpired,
  });
  return { api, server, onSessionExpired };
}

describe('requests', () => {
  test('carry the access token and resolve to the body', async () => {
    const { api } = createClient({ 'GET /me': ({ token }) => ({ token }) });

    expect(await api.get('/me')).toEqual({ token: 'access-1' });
  });

  test('time out after 15 seconds', async () => {
    const { api } = createClient();
    const adapter = jest.fn(axios.defaults.adapter);

    await api.get('/shelf', { adapter });

    expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
  });

  test('that cannot reach the server mark the app offline', async () => {
    const { api } = createClient({ 'GET /me': replyOffline() });

    await api.get('/me').catch(() => {});

    expect(onlineManager.isOnline()).toBe(false);
  });
});

describe('errors', () => {
  test.each([
    ['an unreachable server', replyOffline(), { code: 'offline' }],
    ['a slow server', replyTimeout(), { code: 'timeout' }],
    ["a proxy's 502", replyWithError(502), { code: 'server_error' }],
    ["a proxy's 413", replyWithError(413), { code: 'payload_too_large' }],
    [
      "the API's error body",
      replyWithError(
        429,
        'rate_limited',
        'Slow down.',
        { limit: 5 },
        { 'retry-after': '40' }
      ),
      {
        code: 'rate_limited',
        message: 'Slow down.',
        status: 429,
        details: { limit: 5 },
        retryAfterSeconds: 40,
      },
    ],
  ])('%s becomes an ApiError', async (_name, reply, expectedError) => {
    const { api } = createClient({ 'GET /me': reply });

    await expect(api.get('/me')).rejects.toMatchObject({
      name: 'ApiError',
      ...expectedError,
    });
  });
});

describe('a 401', () => {
  test('is retried with refreshed tokens', async () => {
    const { api } = createClient();

    expect(await api.get('/shelf')).toEqual(['mask']);
  });

  test('sends the refresh token with its idempotency key', async () => {
    const { api, server } = createClient();

    await api.get('/shelf');

    expect(server.getRequests('POST /auth/refresh')).toMatchObject([
      { token: 'refresh-1', headers: { 'Idempotency-Key': 'key-1' } },
    ]);
  });

  test('on concurrent requests causes one refresh', async () => {
    const { api, server } = createClient();

    await Promise.all([1, 2, 3].map(() => api.get('/shelf')));

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('that arrives after a refresh causes no second one', async () => {
    let releaseReply;
    const lateReply = new Promise(resolve => {
      releaseReply = () => resolve(UNAUTHORIZED);
    });
    const { api, server } = createClient({
      'GET /slow': ({ token }) => (token === 'access-1' ? lateReply : 'done'),
    });
    const slowRequest = api.get('/slow');
    await api.get('/shelf');

    releaseReply();

    expect(await slowRequest).toBe('done');
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['the refresh is refused', { 'POST /auth/refresh': UNAUTHORIZED }],
    ['the retry is refused', { 'GET /shelf': UNAUTHORIZED }],
  ])('expires the session when %s', async (_name, replies) => {
    const { api, server, onSessionExpired } = createClient(replies);

    await expect(api.get('/shelf')).rejects.toMatchObject({ status: 401 });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['offline', replyOffline()],
    ['timeout', replyTimeout()],
    ['unavailable', replyWithError(503, 'unavailable', 'Try later.')],
    ['rate_limited', replyWithError(429, 'rate_limited', 'Slow down.')],
  ])(
    'keeps the session when the refresh fails with %s',
    async (code, reply) => {
      const { api, onSessionExpired } = createClient({
        'POST /auth/refresh': reply,
      });

      await expect(api.get('/shelf')).rejects.toMatchObject({ code });

      expect(onSessionExpired).not.toHaveBeenCalled();
    }
  );

  test('causes no refresh for a guest', async () => {
    const { api, server } = createClient({}, { isGuest: true });

    await expect(api.get('/shelf')).rejects.toMatchObject({ status: 401 });

    expect(server.getRequests('POST /auth/refresh')).toEqual([]);
  });
});
