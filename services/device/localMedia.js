import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';

const SHARED_FILES_DIRECTORY = 'SharedFiles';

/** Where the camera, gallery picker, manipulator and `shareRemoteFile` write. */
const MEDIA_DIRECTORIES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  SHARED_FILES_DIRECTORY,
];

/** Describes the JPEG at `uri` in the form that `FormData` accepts. */
export async function createUploadPart(uri) {
  return {
    part: { uri, name: 'photo.jpg', type: 'image/jpeg' },
    byteCount: new File(uri).size,
  };
}

/**
 * Downloads `url` to disk and opens the share sheet. On Android the receiving
 * app may read the file after the sheet has closed, so the file stays until the
 * next download of `fileName` or `clearLocalMedia`.
 *
 * @param {object} download
 * @param {string} download.url
 * @param {string} download.fileName
 * @param {string} download.mimeType
 * @param {AbortSignal} download.signal
 * @param {(byteCount: number) => void} download.onProgress
 */
export async function shareRemoteFile({
  url,
  fileName,
  mimeType,
  signal,
  onProgress,
}) {
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  try {
    await File.downloadFileAsync(url, file, {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } catch (error) {
    // Android leaves a partial file.
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
  await Sharing.shareAsync(file.uri, { mimeType });
}

/** Deletes the photos, shared files and cached images on this device. */
export async function clearLocalMedia() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of MEDIA_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}
