import { useMutation } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { useUploadPhoto } from './useUploadPhoto';

/** @typedef {import('../services/apiTypes').components['schemas']['FeedbackReceipt']} FeedbackReceipt */

/**
 * A mutation that uploads the screenshot, if any, and then sends the feedback.
 * @returns {import('@tanstack/react-query').UseMutationResult<FeedbackReceipt>}
 */
export function useSendFeedback() {
  const api = useApi();
  const upload = useUploadPhoto('feedback');

  /** A retry reuses the upload of the same `uri`. */
  async function getScreenshotUrl(uri) {
    const isUploaded = upload.isSuccess && upload.variables === uri;
    const { url } = isUploaded ? upload.data : await upload.mutateAsync(uri);
    return url;
  }

  const mutation = useMutation({
    mutationFn: async ({ category, message, screenshotUri }) =>
      api.post('/feedback', {
        category,
        message: message.trim(),
        screenshotUrl: screenshotUri && (await getScreenshotUrl(screenshotUri)),
      }),
  });

  return { ...mutation, upload };
}
