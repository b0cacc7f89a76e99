import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { ApiError } from './apiError';

const MAX_SIDE_PIXELS = 2048;
const MAX_UPLOAD_BYTES = 3_000_000;
const JPEG_QUALITIES = [0.9, 0.75, 0.5];

/** Resolves to the URI of a gallery photo, or null if the user cancels. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
  });
  return canceled ? null : assets[0].uri;
}

/** Resolves to the URI of a new photo, or null if the user cancels. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new ApiError({
      code: 'camera_denied',
      message:
        'Tresswise has no camera access. Allow it in Settings, or pick a photo from your gallery.',
    });
  }
  const { canceled, assets } = await launchCameraAsync({
    mediaTypes: ['images'],
  });
  return canceled ? null : assets[0].uri;
}

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new ApiError({
      code: 'invalid_image',
      message: "We couldn't read that photo. Please choose another.",
      cause,
    });
  }
}

async function renderWithinMaxSide(context) {
  const image = await renderImage(context);
  const { width, height } = image;
  if (Math.max(width, height) <= MAX_SIDE_PIXELS) {
    return image;
  }
  image.release();
  context.resize(
    width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS }
  );
  return renderImage(context);
}

async function encodeWithinMaxBytes(image, createUploadPart) {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
    });
    const { part, byteCount } = await createUploadPart(uri);
    if (byteCount <= MAX_UPLOAD_BYTES) {
      return part;
    }
  }
  throw new ApiError({ code: 'payload_too_large' });
}

/** Converts the photo at `uri` to a JPEG form part within the upload limits. */
export async function preparePhotoPart(uri, createUploadPart) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await renderWithinMaxSide(context);
    return await encodeWithinMaxBytes(image, createUploadPart);
  } finally {
    image?.release();
    context.release();
  }
}
