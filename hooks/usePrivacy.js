import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { showToast } from '../components/ui';
import { useApi, useAuth } from '../contexts/AuthContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { ApiError } from '../services/apiError';
import { useResolveApiUrl } from './useResolveApiUrl';

export function useDeleteAccount() {
  const api = useApi();
  const { signOut } = useAuth();

  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: async () => {
      await signOut();
      showToast("You're signed out, and we're deleting your data.");
    },
  });
}

/**
 * A mutation that downloads the account's archive and opens the share sheet,
 * with the `byteCount` received so far. Unmounting cancels the download.
 */
export function useExportData() {
  const api = useApi();
  const resolveApiUrl = useResolveApiUrl();
  const { shareRemoteFile } = useDeviceServices();
  const [byteCount, setByteCount] = useState(0);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function exportData() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setByteCount(0);
    const { signedUrl } = await api.post('/me/export-link', undefined, {
      signal,
    });
    try {
      await shareRemoteFile({
        url: resolveApiUrl(signedUrl),
        fileName: 'tresswise-data.zip',
        mimeType: 'application/zip',
        signal,
        onProgress: setByteCount,
      });
    } catch (cause) {
      throw new ApiError({
        code: 'download_failed',
        message:
          "The download didn't finish. Check your connection and your phone's free space, or try again later.",
        cause,
      });
    }
  }

  return { ...useMutation({ mutationFn: exportData }), byteCount };
}
