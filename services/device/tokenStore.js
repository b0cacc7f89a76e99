import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'credentials';

/**
 * @typedef {object} Credentials
 * @property {string} accountId
 * @property {string} accessToken
 * @property {string} refreshToken
 * @property {string} refreshKey The Idempotency-Key for `refreshToken`, which
 *   lets a refresh whose response was lost be repeated later.
 */

export const tokenStore = {
  /** @returns {Promise<Credentials | null>} */
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY);
    return json ? JSON.parse(json) : null;
  },

  /** @param {Credentials} credentials */
  save(credentials) {
    return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  clear() {
    return SecureStore.deleteItemAsync(STORAGE_KEY);
  },
};
