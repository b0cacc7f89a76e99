const { API_URL } = require('./environment');

/** Makes the browser refuse the camera, as a user who tapped "Don't allow". */
async function denyCamera(page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

async function waitForCameraFrame(page) {
  // A browser's camera reports that it is ready before its first frame.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === 4
  );
}

async function pressShutter(page) {
  await waitForCameraFrame(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Presses the shutter and waits until the photo has passed its check. */
async function takePhoto(page, shotLabel = 'Top') {
  await pressShutter(page);
  await page.getByRole('tab', { name: `${shotLabel} photo, taken` }).waitFor();
}

async function pickGalleryPhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Pick from gallery' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns a list that fills with the page's photo uploads. */
function recordUploads(page) {
  const uploads = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url() === `${API_URL}/media`) {
      uploads.push(request);
    }
  });
  return uploads;
}

module.exports = {
  denyCamera,
  pickGalleryPhoto,
  pressShutter,
  recordUploads,
  takePhoto,
  waitForCameraFrame,
};
