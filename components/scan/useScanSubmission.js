import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useCreateScan } from '../../hooks/useScans';
import { isPhotoRejected, useUploadPhoto } from '../../hooks/useUploadPhoto';

/**
 * Uploads the photos at `uris` and has them analyzed. A retry uploads only what
 * is missing, and repeats the idempotency key so that it makes no second scan.
 */
export function useScanSubmission(uris, { onScanCreated, onPhotosRejected }) {
  const upload = useUploadPhoto('scan');
  const createScan = useCreateScan();
  const [urlsByUri] = useState(() => new Map());
  const [keysByPhotoUrls] = useState(() => new Map());
  // Equals `uris.length` once every photo is uploaded.
  const [uploadIndex, setUploadIndex] = useState(0);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitPhotos() {
    for (const [index, uri] of uris.entries()) {
      if (!urlsByUri.has(uri)) {
        setUploadIndex(index);
        urlsByUri.set(uri, (await upload.mutateAsync(uri)).url);
      }
      // A scan that the user has left must not replace the profile.
      if (!isMounted.current) {
        return null;
      }
    }
    setUploadIndex(uris.length);

    const photoUrls = uris.map(uri => urlsByUri.get(uri));
    const idempotencyKey =
      keysByPhotoUrls.get(photoUrls.join()) ?? randomUUID();
    keysByPhotoUrls.set(photoUrls.join(), idempotencyKey);
    return createScan.mutateAsync({ photoUrls, idempotencyKey });
  }

  const submission = useMutation({ mutationFn: submitPhotos });

  function handleError(error) {
    if (isPhotoRejected(error)) {
      const failedUri = uris.find(uri => !urlsByUri.has(uri));
      const rejectedUris = failedUri ? [failedUri] : uris;
      rejectedUris.forEach(uri => urlsByUri.delete(uri));
      submission.reset();
      onPhotosRejected(rejectedUris, error.message);
    }
  }

  const isUploading = uploadIndex < uris.length;
  const completedSteps = uploadIndex + (isUploading ? upload.progress : 0.5);

  return {
    isIdle: submission.isIdle,
    error: submission.error,
    uploadIndex,
    isUploading,
    progress: completedSteps / (uris.length + 1),
    submit: () =>
      submission.mutate(undefined, {
        onSuccess: onScanCreated,
        onError: handleError,
      }),
    reset: submission.reset,
  };
}
