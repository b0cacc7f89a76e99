import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../contexts/AuthContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { uploadMedia } from '../services/mediaUpload';
import { preparePhotoPart } from '../services/photos';

/** @typedef {import('../services/apiTypes').components['schemas']['UploadedImage']} UploadedImage */

/** Whether the photo itself is at fault, so that a retry cannot succeed. */
export function isPhotoRejected(error) {
  return (
    [413, 422].includes(error?.status) ||
    ['invalid_image', 'payload_too_large'].includes(error?.code)
  );
}

/**
 * A mutation that uploads the photo at a local URI, with `progress` in 0..1.
 * @param {'scan' | 'check_in' | 'feedback'} purpose
 * @returns {import('@tanstack/react-query').UseMutationResult<UploadedImage> & {progress: number}}
 */
export function useUploadPhoto(purpose) {
  const api = useApi();
  const { createUploadPart } = useDeviceServices();
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    mutationFn: async uri => {
      setProgress(0);
      const part = await preparePhotoPart(uri, createUploadPart);
      return uploadMedia(api, { part, purpose, onProgress: setProgress });
    },
  });

  return { ...mutation, progress };
}
