// Measures the app's photo check on labeled photos.
// The directory holds {train,val}/<class>/*.jpg, and masks/*.png for some.

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import jpeg from 'jpeg-js';
import sharp from 'sharp';

import { CHECK_SIDE_PIXELS, findPhotoProblem } from '../utils/photoQuality.js';

const SPLITS = ['train', 'val'];
const HAIR_CLASSES = ['type_1', 'type_2', 'type_3', 'type_4', 'styled'];
const MAX_SHARP_REJECTION_RATE = 0.02;
const MAX_BLACK_HAIR_LUMA = 50;
const CLOSE_UP_FRACTION = 0.6;
const GAMMA = 2.2;

const darkenByStops = stops => image => image.linear(2 ** (-stops / GAMMA), 0);
const blurByFraction = fraction => (image, longestSide) =>
  image.blur({ sigma: fraction * longestSide, minAmplitude: 0.01 });

const DEGRADATIONS = {
  'darkened 4 stops': darkenByStops(4),
  'darkened 5 stops': darkenByStops(5),
  'blurred, sigma 0.4%': blurByFraction(0.004),
  'blurred, sigma 0.8%': blurByFraction(0.008),
};

/** Makes the small JPEG copy that the phone makes, and runs the app's check. */
async function isRejected(image) {
  const bytes = await image
    .resize(CHECK_SIDE_PIXELS, CHECK_SIDE_PIXELS, {
      fit: 'inside',
      kernel: 'linear',
      withoutEnlargement: true,
      fastShrinkOnLoad: false,
    })
    .jpeg({ quality: 100 })
    .toBuffer();
  return findPhotoProblem(jpeg.decode(bytes, { useTArray: true })) !== null;
}

function listPhotos(directory) {
  return SPLITS.flatMap(split =>
    HAIR_CLASSES.flatMap(hairClass =>
      readdirSync(path.join(directory, split, hairClass)).map(fileName => ({
        hairClass,
        photoPath: path.join(directory, split, hairClass, fileName),
        maskPath: path.join(
          directory,
          'masks',
          `${path.parse(fileName).name}.png`
        ),
      }))
    )
  );
}

function getMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** The hair's median luma, and a square crop centered on the hair. */
async function describeHair({ photoPath, maskPath }, { width, height }) {
  const readLuma = file => sharp(file).greyscale().raw().toBuffer();
  const luma = await readLuma(photoPath);
  const mask = await readLuma(maskPath);
  const hairIndexes = [...mask.keys()].filter(index => mask[index] > 0);

  const side = Math.round(Math.min(width, height) * CLOSE_UP_FRACTION);
  const getOffset = (coordinates, length) =>
    Math.min(Math.max(getMedian(coordinates) - (side >> 1), 0), length - side);
  const columns = hairIndexes.map(index => index % width);
  const rows = hairIndexes.map(index => Math.floor(index / width));

  return {
    medianLuma: getMedian(hairIndexes.map(index => luma[index])),
    closeUp: {
      left: getOffset(columns, width),
      top: getOffset(rows, height),
      width: side,
      height: side,
    },
  };
}

/** Resolves to `[group, isRejected]` for each variant of `photo`. */
async function measurePhoto(photo) {
  const openPhoto = () => sharp(photo.photoPath);
  const size = await openPhoto().metadata();
  const isOriginalRejected = await isRejected(openPhoto());
  const results = [[`sharp, ${photo.hairClass}`, isOriginalRejected]];

  for (const [group, degrade] of Object.entries(DEGRADATIONS)) {
    // sharp would resize first, so the degraded photo is rendered on its own.
    const degraded = degrade(openPhoto(), Math.max(size.width, size.height));
    results.push([group, await isRejected(sharp(await degraded.toBuffer()))]);
  }

  const hair = existsSync(photo.maskPath) && (await describeHair(photo, size));
  if (hair && hair.medianLuma < MAX_BLACK_HAIR_LUMA) {
    const isCloseUpRejected = await isRejected(
      openPhoto().extract(hair.closeUp)
    );
    results.push(
      ['sharp, black hair', isOriginalRejected],
      ['sharp, black hair, close-up', isCloseUpRejected]
    );
  }
  return results;
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run measure:photo-check -- <photo directory>');
  process.exit(2);
}

const rejectionsByGroup = {};
for (const photo of listPhotos(directory)) {
  for (const [group, wasRejected] of await measurePhoto(photo)) {
    (rejectionsByGroup[group] ??= []).push(wasRejected);
  }
}

for (const group of Object.keys(rejectionsByGroup).sort()) {
  const photoCount = rejectionsByGroup[group].length;
  const rejectedCount = rejectionsByGroup[group].filter(Boolean).length;
  const rate = rejectedCount / photoCount;
  console.log(
    `${group.padEnd(28)} ${rejectedCount} of ${photoCount} rejected (${(rate * 100).toFixed(1)}%)`
  );
  if (group.startsWith('sharp') && rate > MAX_SHARP_REJECTION_RATE) {
    process.exitCode = 1;
  }
}
