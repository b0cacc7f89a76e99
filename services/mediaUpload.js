import { REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './apiError';

/**
 * Sends `part` to `POST /media`. A photo may take minutes on a slow link, so
 * the timeout applies to the time without progress, not to the whole request.
 */
export async function uploadMedia(api, { part, purpose, onProgress }) {
  const formData = new FormData();
  formData.append('purpose', purpose);
  formData.append('file', part);

  const controller = new AbortController();
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await api.post('/media', formData, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        restartTimer();
        onProgress(Math.min(progress, 1));
      },
    });
  } catch (error) {
    throw controller.signal.aborted ? new ApiError({ code: 'timeout' }) : error;
  } finally {
    clearTimeout(timer);
  }
}
