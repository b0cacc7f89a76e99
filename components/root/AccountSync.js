import { useEffect } from 'react';

import { useApi, useAuth } from '../../contexts/AuthContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHairProfile } from '../../hooks/useHairProfile';
import { useIsOnline } from '../../hooks/useIsOnline';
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
  // Here rather than in OfflineBanner, which every stacked screen renders.
  useAnnouncement(!useIsOnline() && "You're offline.");

  return isSignedIn ? <OfflineQueries /> : null;
}
