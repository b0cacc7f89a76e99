const fs = require('node:fs');
const path = require('node:path');

const { createLaunchOptions } = require('./support/browser');
const { WORK_DIRECTORY } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { generateHairPhoto } = require('./support/photos');
const { pressShutter, recordUploads } = require('./support/scanActions');

const DARK_FEED_PATH = path.join(WORK_DIRECTORY, 'dark-camera.mjpeg');

// The camera's feed is a launch option, which Playwright sets per file.
test.use({ launchOptions: createLaunchOptions(DARK_FEED_PATH) });

test.beforeAll(() => {
  fs.writeFileSync(DARK_FEED_PATH, generateHairPhoto({ isPoor: true }));
});

test('acceptance 3: a dark, blurry photo gets a retake prompt before upload', async ({
  page,
  shopper,
}) => {
  const uploads = recordUploads(page);
  await page.goto('/scan');

  await pressShutter(page);

  await expect(page.getByText('That photo is too dark')).toBeVisible();
  await page.getByRole('button', { name: 'Retake' }).click();
  await expect(page.getByRole('button', { name: 'Analyse' })).toBeDisabled();
  expect(uploads).toEqual([]);
  expect((await shopper.api.get('/profile/history')).entries).toEqual([]);
});
