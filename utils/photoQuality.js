/** The thresholds hold for a copy whose longest side is this many pixels. */
export const CHECK_SIDE_PIXELS = 256;

// White is 53 when five stops underexposed. At 60, black hair is rejected.
const MIN_HIGHLIGHT_LUMA = 55;
const MIN_LAPLACIAN_VARIANCE = 40;
const MIN_DETAIL_RATIO = 0.22;

/**
 * @typedef {{data: Uint8Array, width: number, height: number}} Pixels
 */

/** @param {Pixels} rgbaImage */
function convertToLuma({ data, width, height }) {
  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    const offset = index * 4;
    luma[index] = Math.round(
      0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2]
    );
  }
  return { data: luma, width, height };
}

/** The 99th percentile. Black hair has a low mean but still has highlights. */
function measureHighlightLuma({ data }) {
  return data.slice().sort()[Math.floor(data.length * 0.99)];
}

function measureLaplacianVariance({ data, width, height }) {
  let sum = 0;
  let squareSum = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const laplacian =
        data[index - 1] +
        data[index + 1] +
        data[index - width] +
        data[index + width] -
        4 * data[index];
      sum += laplacian;
      squareSum += laplacian ** 2;
    }
  }
  const pixelCount = (width - 2) * (height - 2);
  return squareSum / pixelCount - (sum / pixelCount) ** 2;
}

/** Sums squared second differences at index `offset`, in the central 75%. */
function sumSecondDifferences({ data, width, height }, offset) {
  const marginX = Math.ceil(width / 8);
  const marginY = Math.ceil(height / 8);
  let squareSum = 0;
  for (let y = marginY; y < height - marginY; y++) {
    for (let x = marginX; x < width - marginX; x++) {
      const index = y * width + x;
      squareSum +=
        (data[index - offset] + data[index + offset] - 2 * data[index]) ** 2;
    }
  }
  return squareSum;
}

/** RMS second difference at one pixel over that at three, along one axis. */
function measureDetailRatio(image, stride) {
  return Math.sqrt(
    sumSecondDifferences(image, stride) /
      sumSecondDifferences(image, 3 * stride)
  );
}

/**
 * @param {Pixels} rgbaImage At most CHECK_SIDE_PIXELS on its longest side.
 * @returns {'dark' | 'blurry' | null}
 */
export function findPhotoProblem(rgbaImage) {
  const image = convertToLuma(rgbaImage);
  const highlightLuma = measureHighlightLuma(image);
  if (highlightLuma < MIN_HIGHLIGHT_LUMA) {
    return 'dark';
  }
  // Scaling to full exposure keeps dark hair from measuring as blurry.
  const variance = measureLaplacianVariance(image) * (255 / highlightLuma) ** 2;
  const isBlurry =
    variance < MIN_LAPLACIAN_VARIANCE ||
    measureDetailRatio(image, 1) < MIN_DETAIL_RATIO ||
    measureDetailRatio(image, image.width) < MIN_DETAIL_RATIO;
  return isBlurry ? 'blurry' : null;
}
