import { useEffect } from 'react';

import { useApi } from '../../contexts/AuthContext';
import { useTimeZoneSync } from '../../hooks/useTimeZoneSync';
import { monitorConnectivity } from '../../services/connectivity';

/** Runs the work that keeps the app and the server in sync on every screen. */
export function AccountSync() {
  const api = useApi();

  useEffect(() => monitorConnectivity(api), [api]);
  useTimeZoneSync();

  return null;
}
