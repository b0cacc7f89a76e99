import { useEffect } from 'react';

import { useApi, useAuth } from '../../contexts/AuthContext';
import { useHairProfile } from '../../hooks/useHairProfile';
import { useRoutine } from '../../hooks/useRoutine';
import { useShelf } from '../../hooks/useShelf';
import { useTimeZoneSync } from '../../hooks/useTimeZoneSync';
import { monitorConnectivity } from '../../services/connectivity';

/** Keeps these readable offline even if their screens were never opened. */
function OfflineQueries() {
  useHairProfile();
  useShelf();
  useRoutine();

  return null;
}

/** Runs the work that keeps the app and the server in sync on every screen. */
export function AccountSync() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  useEffect(() => monitorConnectivity(api), [api]);
  useTimeZoneSync();

  return isSignedIn ? <OfflineQueries /> : null;
}
