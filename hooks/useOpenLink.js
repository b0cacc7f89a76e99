import { useCallback } from 'react';

import { showErrorToast } from '../components/ui';
import { useDeviceServices } from '../contexts/DeviceServicesContext';

/** Returns a stable function that opens a web URL above the app. */
export function useOpenLink() {
  const { openBrowserSheet } = useDeviceServices();

  return useCallback(
    url =>
      openBrowserSheet(url).catch(() =>
        showErrorToast({ message: "We couldn't open that link." })
      ),
    [openBrowserSheet]
  );
}
