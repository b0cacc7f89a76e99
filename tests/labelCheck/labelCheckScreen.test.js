import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';

import { replyOffline, replyWithError } from '../support/mockApi';
import {
  buildProduct,
  buildUnrecognizedEntry,
} from '../support/productBuilders';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: jest.fn(),
}));

const BARCODE = '5012345678900';
const UNKNOWN_BARCODE_REPLY = replyWithError(
  404,
  'unknown_barcode',
  'Unknown barcode.'
);

async function renderLabelCheck({
  permission = { granted: true },
  replies,
} = {}) {
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
  const app = await renderApp('/label-check', {
    replies: {
      'GET /products/by-barcode': buildProduct(),
      'GET /products/product-1': buildProduct(),
      'POST /labels/analyze': buildProduct(),
      ...replies,
    },
  });
  await screen.findByText('Label check');
  return app;
}

async function scanBarcode(data, frameCount = 1) {
  const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
  for (let frame = 0; frame < frameCount; frame += 1) {
    await act(async () => onBarcodeScanned({ data }));
  }
  await advanceTime(100);
}

async function submitBarcode(user, text) {
  await user.type(screen.getByLabelText('Or type the barcode number'), text);
  await user.press(screen.getByRole('button', { name: 'Find product' }));
}

async function submitLabel(user, text) {
  await user.press(screen.getByRole('tab', { name: 'Paste label' }));
  fireEvent.changeText(screen.getByLabelText('Ingredient list'), text);
  await user.press(screen.getByRole('button', { name: 'Check ingredients' }));
}

describe('by barcode', () => {
  test('a scan opens the product and stops the camera', async () => {
    await renderLabelCheck();

    await scanBarcode(BARCODE);

    expect(screen).toHavePathname('/products/product-1');
    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });

  test('a barcode that stays in view is looked up once', async () => {
    const { api } = await renderLabelCheck();

    await scanBarcode(BARCODE, 3);

    expect(api.getRequests('GET /products/by-barcode')).toHaveLength(1);
  });

  test('a typed number may contain spaces', async () => {
    const { api, user } = await renderLabelCheck();

    await submitBarcode(user, '5 012345 678900');

    expect(api.getRequests('GET /products/by-barcode')[0].query).toEqual({
      barcode: BARCODE,
    });
  });

  test('an incomplete number is refused', async () => {
    const { user } = await renderLabelCheck();

    await submitBarcode(user, '50123');

    expect(screen.getByText(/Enter all 8, 12 or 13 digits/)).toBeOnTheScreen();
  });

  test('an unknown barcode leads to pasting the label', async () => {
    await renderLabelCheck({
      replies: { 'GET /products/by-barcode': UNKNOWN_BARCODE_REPLY },
    });

    await scanBarcode(BARCODE);

    expect(
      screen.getByText("We don't know this barcode yet")
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredient list')).toBeOnTheScreen();
  });

  test('a failed lookup keeps the scanned number for a retry', async () => {
    await renderLabelCheck({
      replies: { 'GET /products/by-barcode': replyOffline() },
    });

    await scanBarcode(BARCODE);

    expect(screen.getByText(/We couldn't connect/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(BARCODE)).toBeOnTheScreen();
  });

  test('a denied camera offers the settings', async () => {
    const { deviceServices, user } = await renderLabelCheck({
      permission: { granted: false, canAskAgain: false },
    });

    await user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(deviceServices.openSettings).toHaveBeenCalled();
  });
});

describe('by pasted label', () => {
  test('the result shows the match and can be saved', async () => {
    const { user } = await renderLabelCheck();

    await submitLabel(user, 'Glycerin');

    expect(await screen.findByLabelText('82% match')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Save to my shelf' })
    ).toBeOnTheScreen();
  });

  test('leaving with unchecked text asks first', async () => {
    const { user } = await renderLabelCheck();
    await user.press(screen.getByRole('tab', { name: 'Paste label' }));
    fireEvent.changeText(screen.getByLabelText('Ingredient list'), 'Aqua');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByText('Leave without checking?')).toBeOnTheScreen();
  });

  test('Edit returns to the pasted text', async () => {
    const { user } = await renderLabelCheck();
    await submitLabel(user, 'Aqua, Glycerin');

    await user.press(screen.getByRole('button', { name: 'Edit' }));

    expect(screen.getByDisplayValue('Aqua, Glycerin')).toBeOnTheScreen();
  });

  test.each([
    ['blank', ' ', /Paste or type/],
    ['over-long', 'a'.repeat(10001), /over 10,000 characters/],
  ])('%s text is refused without a request', async (_, text, expectedError) => {
    const { api, user } = await renderLabelCheck();

    await submitLabel(user, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(api.getRequests('POST /labels/analyze')).toHaveLength(0);
  });

  test('text with no known ingredient gets no verdict', async () => {
    const analysis = buildProduct({
      match: null,
      ingredients: [buildUnrecognizedEntry('Rinse well')],
    });
    const { user } = await renderLabelCheck({
      replies: { 'POST /labels/analyze': analysis },
    });

    await submitLabel(user, 'Rinse well');

    expect(
      await screen.findByText('We found no ingredients that we know')
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Save to my shelf' })
    ).toBeNull();
  });
});
