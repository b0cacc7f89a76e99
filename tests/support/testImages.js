import { encode } from 'jpeg-js';

const SIDE_PIXELS = 64;

/** A square RGBA image whose gray level is `getLuma(x, y)`. */
export function createPixels(getLuma) {
  const data = new Uint8Array(SIDE_PIXELS * SIDE_PIXELS * 4);
  for (let index = 0; index < SIDE_PIXELS * SIDE_PIXELS; index++) {
    const luma = getLuma(index % SIDE_PIXELS, Math.floor(index / SIDE_PIXELS));
    data.set([luma, luma, luma, 255], index * 4);
  }
  return { data, width: SIDE_PIXELS, height: SIDE_PIXELS };
}

export function encodeBase64Jpeg(pixels) {
  return encode(pixels, 100).data.toString('base64');
}

/** Diagonal strands, one pixel wide and eight apart. */
export function createStrandPixels({ strandLuma, backgroundLuma }) {
  return createPixels((x, y) =>
    (x + y) % 8 === 0 ? strandLuma : backgroundLuma
  );
}

export const SHARP_PIXELS = createStrandPixels({
  strandLuma: 220,
  backgroundLuma: 110,
});
export const DARK_PIXELS = createStrandPixels({
  strandLuma: 40,
  backgroundLuma: 10,
});
export const BLURRY_PIXELS = createPixels(
  (x, y) => 140 + 60 * Math.sin((x + y) / 12)
);
