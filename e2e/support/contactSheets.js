const fs = require('node:fs');
const path = require('node:path');

const { SCREENSHOT_DIRECTORY } = require('./environment');
const { SELECTED_VARIANTS } = require('./variants');

const IMAGES_PER_SHEET = 10;
const SHEET_STYLE = `
  body { margin: 0; background: #888; color: white; font: 15px system-ui; }
  main { display: inline-grid; grid-template-columns: repeat(5, auto); }
  figure { margin: 6px; }`;

function renderFigure({ imagePath, variant }) {
  const source = `data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}`;
  return `<figure>
    <figcaption>${path.basename(imagePath, '.png')}</figcaption>
    <img width="${variant.viewport.width}" src="${source}">
  </figure>`;
}

/** Tiles a screen's screenshots into sheets/<screen>.png, -2.png and so on. */
async function writeContactSheets(browser, screenName, stateNames) {
  const images = SELECTED_VARIANTS.flatMap(variant =>
    stateNames.map(stateName => ({
      variant,
      imagePath: path.join(
        SCREENSHOT_DIRECTORY,
        screenName,
        `${stateName}.${variant.name}.png`
      ),
    }))
  ).filter(({ imagePath }) => fs.existsSync(imagePath));

  const page = await browser.newPage({
    viewport: { width: 2010, height: 900 },
    deviceScaleFactor: 1,
  });
  for (let index = 0; index * IMAGES_PER_SHEET < images.length; index++) {
    const figures = images
      .slice(index * IMAGES_PER_SHEET, (index + 1) * IMAGES_PER_SHEET)
      .map(renderFigure);
    await page.setContent(
      `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`
    );
    const suffix = index === 0 ? '' : `-${index + 1}`;
    await page.locator('main').screenshot({
      path: path.join(
        SCREENSHOT_DIRECTORY,
        'sheets',
        `${screenName}${suffix}.png`
      ),
    });
  }
  await page.close();
}

module.exports = { writeContactSheets };
