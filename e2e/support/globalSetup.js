const fs = require('node:fs');

const { CAMERA_FEED_PATH } = require('./environment');
const { generateHairPhoto } = require('./photos');

module.exports = function writeCameraFeed() {
  fs.writeFileSync(CAMERA_FEED_PATH, generateHairPhoto());
};
