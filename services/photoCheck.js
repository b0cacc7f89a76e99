import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import { CHECK_SIDE_PIXELS, findPhotoProblem } from '../utils/photoQuality';

/**
 * Android scales bilinearly, so a single large step would skip pixels and turn
 * sensor noise into false detail. Steps of at most one half average every pixel.
 */
function shrinkInSteps(context, { width, height }) {
  const dimension = width >= height ? 'width' : 'height';
  let side = Math.max(width, height);
  while (side > CHECK_SIDE_PIXELS) {
    side = Math.max(Math.ceil(side / 2), CHECK_SIDE_PIXELS);
    context.resize({ [dimension]: side });
  }
}

async function readSmallCopy(uri) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let smallCopy;
  try {
    original = await context.renderAsync();
    shrinkInSteps(context, original);
    smallCopy = await context.renderAsync();
    const { base64 } = await smallCopy.saveAsync({
      format: SaveFormat.JPEG,
      compress: 1,
      base64: true,
    });
    const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
    return decode(bytes, { useTArray: true });
  } finally {
    original?.release();
    smallCopy?.release();
    context.release();
  }
}

/** Resolves to 'dark', 'blurry' or null; rejects if `uri` is unreadable. */
export async function checkPhoto(uri) {
  return findPhotoProblem(await readSmallCopy(uri));
}
