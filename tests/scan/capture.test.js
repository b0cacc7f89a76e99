import { act, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';

import { replyWithError } from '../support/mockApi';
import { setNetworkConnected } from '../support/renderApp';
import { BLURRY_PIXELS, DARK_PIXELS } from '../support/testImages';
import { cameraState } from './mockCamera';
import { renderScan, returnToForeground, setPhotoPixels } from './renderScan';

jest.mock('expo-camera', () => require('./mockCamera'));

function getAnalyzeButton() {
  return screen.getByRole('button', { name: 'Analyse' });
}

test('asks a guest to sign in without starting the camera', async () => {
  await renderScan({ isGuest: true });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

test('needs one photo before analysis', async () => {
  const { takePhotos } = await renderScan();
  expect(getAnalyzeButton()).toBeDisabled();

  await takePhotos(1);

  expect(getAnalyzeButton()).toBeEnabled();
});

test('moves to the next shot after a photo', async () => {
  const { takePhotos } = await renderScan();

  await takePhotos(1);

  expect(screen.getByText('Along the length')).toBeOnTheScreen();
});

test('offers no shutter after three photos', async () => {
  const { takePhotos } = await renderScan();

  await takePhotos(3);

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('empties a shot so that it can be taken again', async () => {
  const { user, takePhotos, pressButton } = await renderScan();
  await takePhotos(1);

  await user.press(screen.getByRole('tab', { name: 'Top photo, taken' }));
  await pressButton('Replace this photo');

  expect(screen.getByRole('tab', { name: 'Top photo, empty' })).toBeSelected();
});

test('switches to the front camera', async () => {
  const { pressButton } = await renderScan();

  await pressButton('Use the front camera');

  expect(screen.getByTestId('camera-preview')).toHaveProp('facing', 'front');
});

test.each([
  ['That photo is too dark', DARK_PIXELS],
  ['That photo is blurry', BLURRY_PIXELS],
])('rejects a photo before upload: %s', async (title, pixels) => {
  const { api, takePhotos, pressButton } = await renderScan();
  setPhotoPixels(pixels);

  await takePhotos(1);

  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressButton('Retake');
  expect(getAnalyzeButton()).toBeDisabled();
  expect(api.getRequests('POST /media')).toEqual([]);
});

test('explains a photo that cannot be read', async () => {
  const { pressButton } = await renderScan();
  ImageManipulator.manipulate.mockImplementation(() => {
    throw new Error('Unsupported format');
  });

  await pressButton('Pick from gallery');

  expect(screen.getByText('We couldn’t get that photo')).toBeOnTheScreen();
});

test('stays on the shot when the gallery is cancelled', async () => {
  const { pressButton } = await renderScan();
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true });

  await pressButton('Pick from gallery');

  expect(screen.getByRole('tab', { name: 'Top photo, empty' })).toBeSelected();
});

test('waits for a connection before analysis', async () => {
  const { takePhotos } = await renderScan();
  await takePhotos(1);

  await setNetworkConnected(false);
  expect(screen.getByText(/Analysis needs a connection/)).toBeOnTheScreen();
  expect(getAnalyzeButton()).toBeDisabled();

  await setNetworkConnected(true);
  expect(getAnalyzeButton()).toBeEnabled();
});

test('stops the camera while another screen covers it', async () => {
  await renderScan();

  await act(async () => router.push('/profile-history'));

  expect(
    screen.queryByTestId('camera-preview', { includeHiddenElements: true })
  ).toBeNull();
});

test('asks before leaving with photos', async () => {
  const { takePhotos, pressButton } = await renderScan({
    url: '/my-hair',
    replies: { 'GET /profile': replyWithError(404, 'no_profile', '') },
  });
  await pressButton('Scan my hair');
  await takePhotos(1);

  await pressButton('Back');
  expect(screen).toHavePathname('/scan');

  await pressButton('Leave');
  expect(screen).toHavePathname('/my-hair');
});

test('offers another try when the camera fails to start', async () => {
  const { pressButton } = await renderScan({ canCameraStart: false });
  cameraState.canCameraStart = true;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe('with the camera denied', () => {
  test('opens the system settings', async () => {
    const { deviceServices, pressButton } = await renderScan({
      isCameraGranted: false,
    });

    await pressButton('Open settings');

    expect(deviceServices.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts the camera on return from the settings', async () => {
    await renderScan({ isCameraGranted: false });

    cameraState.isCameraGranted = true;
    await returnToForeground();

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('scans a photo from the gallery', async () => {
    const { pressButton } = await renderScan({ isCameraGranted: false });

    await pressButton('Pick from gallery');
    await pressButton('Analyse');

    expect(await screen.findByText('Scan result')).toBeOnTheScreen();
  });
});
