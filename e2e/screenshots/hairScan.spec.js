const { captureScreen } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { generateHairPhoto } = require('../support/photos');
const {
  denyCamera,
  pickGalleryPhoto,
  takePhoto,
  waitForCameraFrame,
} = require('../support/scanActions');

async function submitPhoto(page, handleScanRequest) {
  await page.route(`${API_URL}/scans`, handleScanRequest);
  await takePhoto(page);
  await page.getByRole('button', { name: 'Analyse' }).click();
}

const deniedState = {
  beforeOpen: ({ page }) => denyCamera(page),
  readyText: 'Open settings',
};

captureScreen('hair-scan', {
  path: '/scan',
  readyText: 'The top of your head',
  states: {
    default: { act: ({ page }) => waitForCameraFrame(page) },
    'one-photo': { act: ({ page }) => takePhoto(page) },
    'three-photos': {
      act: async ({ page }) => {
        await takePhoto(page, 'Top');
        await takePhoto(page, 'Length');
        await takePhoto(page, 'Ends');
      },
    },
    'too-dark': {
      act: async ({ page }) => {
        await pickGalleryPhoto(page, generateHairPhoto({ isPoor: true }));
        await page.getByText('too dark').waitFor();
      },
    },
    analyzing: {
      act: async ({ page }) => {
        await submitPhoto(page, () => {});
        await page.getByText('Looking at your pattern').waitFor();
      },
    },
    error: {
      act: async ({ page }) => {
        await submitPhoto(page, route => route.fulfill({ status: 502 }));
        await page.getByText('Retry').waitFor();
      },
    },
    'no-hair': {
      act: async ({ page }) => {
        const json = {
          code: 'no_hair',
          message: "We couldn't see hair clearly—try brighter light",
        };
        await submitPhoto(page, route => route.fulfill({ status: 422, json }));
        await page.getByText(json.message).waitFor();
      },
    },
    offline: {
      act: async ({ page }) => {
        await takePhoto(page);
        await page.context().setOffline(true);
        await page.getByText("You're offline").waitFor();
      },
    },
    leaving: {
      path: '/my-hair',
      readyText: 'Scan my hair',
      act: async ({ page }) => {
        await page.getByRole('button', { name: 'Scan my hair' }).click();
        await takePhoto(page);
        await page.getByRole('button', { name: 'Back' }).click();
        await page.getByText('Leave this scan?').waitFor();
      },
    },
    denied: deniedState,
    'denied-with-photo': {
      ...deniedState,
      act: async ({ page }) => {
        await pickGalleryPhoto(page, generateHairPhoto());
        await page.getByText('Sharp and well lit').waitFor();
      },
    },
    guest: { isGuest: true, readyText: 'Sign in' },
  },
});
