import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';

import { useAuth } from '../contexts/AuthContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';

const REFUSED_RETRY_DELAY_MS = 5000;

/**
 * Calls `handlers[eventName](payload)` for the account's live events while the
 * component is mounted. `handlers.connect` runs on every (re)connection, since
 * events sent in between are lost.
 */
export function useSocketEvents(handlers) {
  const { apiUrl } = useDeviceServices();
  const { isSignedIn, session } = useAuth();
  const handleEvent = useEffectEvent((eventName, payload) =>
    handlers[eventName]?.(payload)
  );

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    const socket = io(apiUrl, {
      transports: ['websocket'],
      forceNew: true,
      auth: sendAuth => sendAuth({ token: session.getAccessToken() }),
    });
    let retryTimer;
    let isClosed = false;

    // Socket.IO reconnects after a network failure, but not after the server
    // refuses the token. Any authenticated request refreshes that token.
    async function reconnectIfRefused() {
      if (socket.active || isClosed) {
        return;
      }
      await session.api.get('/me').catch(() => {});
      if (!isClosed) {
        retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
      }
    }

    socket.onAny((eventName, payload) => handleEvent(eventName, payload));
    socket.on('connect', () => handleEvent('connect'));
    socket.on('connect_error', reconnectIfRefused);
    socket.on('disconnect', reconnectIfRefused);

    return () => {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.disconnect();
    };
  }, [apiUrl, isSignedIn, session]);
}
