const fs = require('node:fs');

const { CAMERA_FEED_PATH } = require('./environment');

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

/** Chromium launch options whose camera plays the MJPEG at `cameraFeedPath`. */
function createLaunchOptions(cameraFeedPath = CAMERA_FEED_PATH) {
  return {
    // Where none is found, Playwright uses the Chromium that it installed.
    executablePath:
      process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(fs.existsSync),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFeedPath}`,
    ],
  };
}

module.exports = { createLaunchOptions };
