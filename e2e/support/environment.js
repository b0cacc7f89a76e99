const path = require('node:path');

// Runs with different slots (1 to 15) share no database, port or directory.
const slot = Number(process.env.E2E_SLOT ?? 15);

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', `e2e-${slot}`);
const API_PORT = 9000 + slot * 100;
const PREVIEW_PORT = API_PORT + 1;

function replaceUrlPath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  ROOT_DIRECTORY,
  WORK_DIRECTORY,
  PREVIEW_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev', 'dist', `e2e-${slot}`),
  CAMERA_FEED_PATH: path.join(WORK_DIRECTORY, 'camera.mjpeg'),
  SCREENSHOT_DIRECTORY: path.join(ROOT_DIRECTORY, 'screenshots'),
  SERVER_ENVIRONMENT: {
    DATABASE_URL: replaceUrlPath(
      process.env.DATABASE_URL ?? 'postgresql://localhost',
      `/tresswise_e2e_${slot}`
    ),
    REDIS_URL: replaceUrlPath(
      process.env.REDIS_URL ?? 'redis://localhost:6379',
      `/${slot}`
    ),
    MEDIA_DIRECTORY: path.join(WORK_DIRECTORY, 'media'),
    API_PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
  },
};
