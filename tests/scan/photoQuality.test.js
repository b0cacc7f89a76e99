import { findPhotoProblem } from '../../utils/photoQuality';
import {
  BLURRY_PIXELS,
  createPixels,
  createStrandPixels,
  DARK_PIXELS,
  SHARP_PIXELS,
} from '../support/testImages';

test('accepts a sharp, well-lit photo', () => {
  expect(findPhotoProblem(SHARP_PIXELS)).toBeNull();
});

test('accepts black hair, whose mean brightness is low', () => {
  const pixels = createStrandPixels({ strandLuma: 70, backgroundLuma: 12 });

  expect(findPhotoProblem(pixels)).toBeNull();
});

test('rejects a photo without highlights as dark', () => {
  expect(findPhotoProblem(DARK_PIXELS)).toBe('dark');
});

test('rejects a photo without fine detail as blurry', () => {
  expect(findPhotoProblem(BLURRY_PIXELS)).toBe('blurry');
});

test('rejects a blank photo as blurry', () => {
  expect(findPhotoProblem(createPixels(() => 200))).toBe('blurry');
});

test.each([
  ['horizontally', (x, y) => 120 + 60 * Math.sin(x / 3) + 40 * (y % 2)],
  ['vertically', (x, y) => 120 + 60 * Math.sin(y / 3) + 40 * (x % 2)],
])('rejects a photo smeared only %s', (_axis, getLuma) => {
  expect(findPhotoProblem(createPixels(getLuma))).toBe('blurry');
});
