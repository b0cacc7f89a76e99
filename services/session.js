import { randomUUID } from 'expo-crypto';

import { createApiClient } from './apiClient';
import { createQueryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';

const ONBOARDING_KEY = 'hasCompletedOnboarding';

function createCredentials(accountId, { accessToken, refreshToken }) {
  return { accountId, accessToken, refreshToken, refreshKey: randomUUID() };
}

async function loadStoredState({ keyValueStorage, tokenStore }) {
  try {
    if (!(await keyValueStorage.getItem(ONBOARDING_KEY))) {
      // The iOS keychain outlives an uninstall; a new install starts signed out.
      await tokenStore.clear();
      return { hasCompletedOnboarding: false, credentials: null };
    }
    return {
      hasCompletedOnboarding: true,
      credentials: await tokenStore.load(),
    };
  } catch (error) {
    console.warn('The stored session is unreadable.', error);
    return { hasCompletedOnboarding: false, credentials: null };
  }
}

/**
 * Opens the stored session, or a guest's, without using the network.
 *
 * A session owns one HTTP client and one query cache. It may go from guest to
 * signed in, but never to another account: sign-out ends it, so a late
 * response cannot reach the next account's cache.
 */
export async function openSession(deviceServices, onSessionExpired) {
  const { apiUrl, tokenStore, keyValueStorage } = deviceServices;
  let { credentials, hasCompletedOnboarding } =
    await loadStoredState(deviceServices);

  const queryClient = createQueryClient();
  const startPersistence = () =>
    startQueryPersistence({
      queryClient,
      deviceServices,
      accountId: credentials?.accountId,
    });
  let persistence = await startPersistence();

  const api = createApiClient({
    apiUrl,
    getTokens: () => credentials,
    onTokensRefreshed: saveRefreshedTokens,
    onSessionExpired,
  });

  async function saveRefreshedTokens(tokens) {
    // The user may have signed out while the refresh was in flight.
    if (credentials) {
      credentials = createCredentials(credentials.accountId, tokens);
      await tokenStore.save(credentials);
    }
  }

  async function completeOnboarding() {
    await keyValueStorage.setItem(ONBOARDING_KEY, 'true');
    hasCompletedOnboarding = true;
  }

  async function signIn({ user, ...tokens }) {
    const newCredentials = createCredentials(user.id, tokens);
    await completeOnboarding();
    await tokenStore.save(newCredentials);
    await persistence.destroy();
    credentials = newCredentials;
    persistence = await startPersistence();
    // What a guest fetched has no matches in it.
    queryClient.resetQueries();
  }

  async function end() {
    if (credentials) {
      // Offline, the server's session stays unused until it expires.
      api.revokeSession(credentials.refreshToken).catch(() => {});
    }
    credentials = null;
    const results = await Promise.allSettled([
      tokenStore.clear(),
      persistence.destroy(),
      deviceServices.clearLocalMedia(),
    ]);
    queryClient.clear();
    results
      .filter(result => result.status === 'rejected')
      .forEach(({ reason }) =>
        console.warn('Sign-out cleanup failed.', reason)
      );
  }

  return {
    id: randomUUID(),
    api,
    queryClient,
    getAccessToken: () => credentials?.accessToken,
    getStatus: () => ({
      isSignedIn: credentials !== null,
      hasCompletedOnboarding,
    }),
    completeOnboarding,
    signIn,
    end,
  };
}
