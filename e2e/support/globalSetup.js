const fs = require('node:fs');

const { CAMERA_FEED_PATH, WORK_DIRECTORY } = require('./environment');
const { generateHairPhoto } = require('./photos');

module.exports = function writeCameraFeed() {
  fs.mkdirSync(WORK_DIRECTORY, { recursive: true });
  fs.writeFileSync(CAMERA_FEED_PATH, generateHairPhoto());
};
