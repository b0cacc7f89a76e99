import { act, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { AppState } from 'react-native';

import { buildScan } from '../support/hairBuilders';
import { createManipulatorContext } from '../support/mockImageManipulator';
import { renderApp } from '../support/renderApp';
import { encodeBase64Jpeg, SHARP_PIXELS } from '../support/testImages';
import { cameraState } from './mockCamera';

/** Makes every later photo decode to `pixels`. */
export function setPhotoPixels(pixels) {
  const size = { width: 3000, height: 4000 };
  const base64 = encodeBase64Jpeg(pixels);
  ImageManipulator.manipulate.mockImplementation(uri => ({
    ...createManipulatorContext(size),
    renderAsync: async () => ({
      ...size,
      release: () => {},
      saveAsync: async () => ({ uri, base64 }),
    }),
  }));
}

export async function returnToForeground() {
  await act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active'))
  );
}

export async function renderScan({
  url = '/scan',
  isCameraGranted = true,
  canCameraStart = true,
  replies,
  ...options
} = {}) {
  Object.assign(cameraState, { isCameraGranted, canCameraStart });
  AppState.addEventListener.mockClear();
  setPhotoPixels(SHARP_PIXELS);
  let uploadCount = 0;

  const app = await renderApp(url, {
    replies: {
      'POST /media': () => ({ url: `/media/${++uploadCount}.jpg` }),
      'POST /scans': buildScan(),
      ...replies,
    },
    ...options,
  });

  async function pressButton(name) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  async function takePhotos(photoCount) {
    for (let index = 0; index < photoCount; index++) {
      await pressButton('Take photo');
    }
  }

  return { ...app, pressButton, takePhotos };
}
