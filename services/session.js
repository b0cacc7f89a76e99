import { randomUUID } from 'expo-crypto';

import { createApiClient } from './apiClient';
import { isMatchQuery } from './matchQueries';
import { createQueryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';

const ONBOARDING_KEY = 'hasCompletedOnboarding';
const MAX_READ_ATTEMPT_COUNT = 3;
const READ_RETRY_DELAY_MS = 200;

function createCredentials(accountId, { accessToken, refreshToken }) {
  return { accountId, accessToken, refreshToken, refreshKey: randomUUID() };
}

async function readStoredState({ keyValueStorage, tokenStore }) {
  if (!(await keyValueStorage.getItem(ONBOARDING_KEY))) {
    // The iOS keychain outlives an uninstall; a new install starts signed out.
    await tokenStore.clear();
    return { hasCompletedOnboarding: false, credentials: null };
  }
  return { hasCompletedOnboarding: true, credentials: await tokenStore.load() };
}

/** Resolves to null if storage keeps failing, as a busy Android keystore can. */
async function loadStoredState(deviceServices) {
  for (let attempt = 1; attempt <= MAX_READ_ATTEMPT_COUNT; attempt++) {
    try {
      return await readStoredState(deviceServices);
    } catch (error) {
      console.warn('The stored session is unreadable.', error);
      await new Promise(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS));
    }
  }
  return null;
}

/** What a guest fetched has no matches in it, but an article is the same for all. */
function isAccountDependent(query) {
  return query.meta?.cacheGroup !== 'articles' || isMatchQuery(query);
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
  const storedState = await loadStoredState(deviceServices);
  let credentials = storedState?.credentials ?? null;
  let hasCompletedOnboarding = storedState?.hasCompletedOnboarding ?? false;

  const queryClient = createQueryClient();
  const startPersistence = () =>
    startQueryPersistence({
      queryClient,
      deviceServices,
      accountId: credentials?.accountId,
    });
  // While its owner is unknown, the stored cache is left for the next launch.
  let persistence = storedState && (await startPersistence());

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
      // The stored token and its key can repeat this refresh at the next launch.
      await tokenStore
        .save(credentials)
        .catch(error => console.warn('Saving the tokens failed.', error));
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
    await persistence?.destroy();
    credentials = newCredentials;
    persistence = await startPersistence();
    queryClient.resetQueries({ predicate: isAccountDependent });
    persistence.save();
  }

  async function end() {
    if (credentials) {
      // Offline, the server's session stays unused until it expires.
      api.revokeSession(credentials.refreshToken).catch(() => {});
    }
    credentials = null;
    const results = await Promise.allSettled([
      tokenStore.clear(),
      persistence?.destroy(),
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
