import { onlineManager } from '@tanstack/react-query';
import { create as createAxios } from 'axios';

import { toApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function createBearerHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * Creates the HTTP client. Its methods take axios's parameters, resolve to the
 * response body and reject with an `ApiError`.
 *
 * `onSessionExpired` is called only when the server refuses the session, never
 * because it could not be reached.
 */
export function createApiClient({
  apiUrl,
  getTokens,
  onTokensRefreshed,
  onSessionExpired,
}) {
  const http = createAxios({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // Arrays are sent as `tag=a&tag=b`.
    paramsSerializer: { indexes: null },
  });
  let pendingRefresh = null;

  async function sendRequest(config, token) {
    try {
      const response = await http.request({
        ...config,
        headers: { ...config.headers, ...createBearerHeaders(token) },
      });
      onlineManager.setOnline(true);
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code === 'offline') {
        onlineManager.setOnline(false);
      }
      throw error;
    }
  }

  // Refresh tokens rotate, so concurrent requests must share one refresh.
  function refreshTokens({ refreshToken, refreshKey }) {
    pendingRefresh ??= sendRequest(
      {
        method: 'post',
        url: '/auth/refresh',
        headers: { 'Idempotency-Key': refreshKey },
      },
      refreshToken
    )
      .then(onTokensRefreshed)
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  async function retryWithNewToken(config, refusedToken) {
    try {
      if (getTokens().accessToken === refusedToken) {
        await refreshTokens(getTokens());
      }
      return await sendRequest(config, getTokens()?.accessToken);
    } catch (error) {
      if (error.status === 401 && getTokens()) {
        onSessionExpired();
      }
      throw toApiError(error);
    }
  }

  async function request(config) {
    const accessToken = getTokens()?.accessToken;
    try {
      return await sendRequest(config, accessToken);
    } catch (error) {
      if (error.status === 401 && accessToken && getTokens()) {
        return retryWithNewToken(config, accessToken);
      }
      throw error;
    }
  }

  return {
    get: (url, config) => request({ ...config, method: 'get', url }),
    delete: (url, config) => request({ ...config, method: 'delete', url }),
    post: (url, data, config) =>
      request({ ...config, method: 'post', url, data }),
    put: (url, data, config) =>
      request({ ...config, method: 'put', url, data }),
    patch: (url, data, config) =>
      request({ ...config, method: 'patch', url, data }),
    revokeSession: refreshToken =>
      sendRequest({ method: 'post', url: '/auth/sign-out' }, refreshToken),
  };
}
