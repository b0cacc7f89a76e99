import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';

const SHARED_FILES_DIRECTORY = 'SharedFiles';

/** Where the camera, gallery picker, manipulator and `shareFile` write. */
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

/** @param {{fileName: string, mimeType: string, bytes: Uint8Array}} content */
export async function shareFile({ fileName, mimeType, bytes }) {
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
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
