import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { openSession } from '../services/session';
import { useDeviceServices } from './DeviceServicesContext';

const AuthContext = createContext(null);

/** Keeps one session open, and reports each change to `onChange`. */
function createAuthController(deviceServices, onChange) {
  let session;
  let signOutReason = null;
  let pendingSignOut = null;

  function publishState() {
    onChange({ session, signOutReason, ...session.getStatus() });
  }

  async function start() {
    session = await openSession(deviceServices, () => endSession('expired'));
    publishState();
  }

  function endSession(reason) {
    signOutReason = pendingSignOut ? signOutReason : reason;
    pendingSignOut ??= session
      .end()
      .then(start)
      .finally(() => {
        pendingSignOut = null;
      });
    return pendingSignOut;
  }

  async function signIn(verification) {
    await session.signIn(verification);
    signOutReason = null;
    publishState();
  }

  async function completeOnboarding() {
    await session.completeOnboarding();
    publishState();
  }

  const signOut = () => endSession('requested');

  return { start, actions: { signIn, signOut, completeOnboarding } };
}

/** Renders `children` once the session is open, and anew after sign-out. */
export function AuthProvider({ children }) {
  const deviceServices = useDeviceServices();
  const [state, setState] = useState(null);
  const [controller] = useState(() =>
    createAuthController(deviceServices, setState)
  );
  const value = useMemo(
    () => ({ ...state, ...controller.actions }),
    [state, controller]
  );

  useEffect(() => {
    controller.start();
  }, [controller]);

  if (!state) {
    return null;
  }
  return (
    <AuthContext.Provider value={value}>
      <QueryClientProvider
        key={state.session.id}
        client={state.session.queryClient}
      >
        {children}
      </QueryClientProvider>
    </AuthContext.Provider>
  );
}

export function useAuth() {
  return useContext(AuthContext);
}

/** @returns {ReturnType<import('../services/apiClient').createApiClient>} */
export function useApi() {
  return useAuth().session.api;
}
