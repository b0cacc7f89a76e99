const { encode } = require('jpeg-js');

const WIDTH = 720;
const HEIGHT = 960;
const HAIR_COLOR = [168, 116, 78];

function getStrandBrightness(x, y) {
  const offset = x + 26 * Math.sin(y / 44 + x / 130);
  const locks = 0.2 * Math.sin(offset / 21);
  const strands = 0.26 * Math.sign(Math.sin(offset / 3.1));
  return 0.74 + locks + strands;
}

/** A JPEG of drawn waves of hair; `isPoor` makes it dark and without detail. */
function generateHairPhoto({ isPoor = false } = {}) {
  const data = Buffer.alloc(WIDTH * HEIGHT * 4, 255);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const brightness = isPoor
        ? 0.06 + 0.03 * Math.sin(x / 120)
        : getStrandBrightness(x, y);
      const pixel = HAIR_COLOR.map(channel => channel * brightness);
      data.set(pixel, (y * WIDTH + x) * 4);
    }
  }
  return encode({ data, width: WIDTH, height: HEIGHT }, 85).data;
}

module.exports = { generateHairPhoto };
