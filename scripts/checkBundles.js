// Exports the production bundles, and fails if one holds development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
// Importing a font package's index would bundle all of its fonts.
const EXPECTED_FONTS = [
  'CormorantGaramond_500Medium.ttf',
  'CormorantGaramond_600SemiBold.ttf',
  'Ionicons.ttf',
  // The app does not use it, but expo-router imports it on Android.
  'MaterialSymbols_400Regular.ttf',
];
const NON_PRODUCTION_SOURCE = /^\/?(dev|e2e|tests|scripts)\//;

function exportBundles() {
  execFileSync(
    'expo',
    [
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--source-maps',
      // The Hermes compiler is not built for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64'
        ? ['--no-bytecode']
        : []),
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
    }
  );
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function listFonts(sources) {
  return sources
    .filter(source => /\.(ttf|otf)$/.test(source))
    .map(source => path.basename(source));
}

function findProblems(sources, byteCount) {
  const problems = sources
    .filter(source => NON_PRODUCTION_SOURCE.test(source))
    .map(source => `contains ${source}`);
  if (!sources.includes('/app/_layout.js')) {
    problems.push('has a source map that does not list /app/_layout.js');
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`is larger than ${MAX_BUNDLE_BYTES} bytes`);
  }
  for (const font of listFonts(sources)) {
    if (!EXPECTED_FONTS.includes(font)) {
      problems.push(`contains the unexpected font ${font}`);
    }
  }
  return problems;
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(
    path.join(OUTPUT_DIRECTORY, 'metadata.json')
  );
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = fs.statSync(bundlePath).size;

  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, ${listFonts(sources).length} fonts`
  );
  for (const problem of findProblems(sources, byteCount)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
// The exported bundles hold a placeholder API address and must not be shipped.
fs.rmSync(OUTPUT_DIRECTORY, { recursive: true });
