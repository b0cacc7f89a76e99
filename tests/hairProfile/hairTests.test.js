import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildHairProfile } from '../support/hairBuilders';
import { replyTimeout } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const MINUTE_MS = 60_000;
const UNKNOWN_LEVELS = {
  porosity: 'unknown',
  elasticity: 'unknown',
  density: 'unknown',
};

async function renderTests({ replies, ...options } = {}) {
  const app = await renderApp('/hair-tests/porosity?mode=sequence', {
    replies: {
      'GET /hair-tests': UNKNOWN_LEVELS,
      'POST /hair-tests': UNKNOWN_LEVELS,
      'GET /profile': buildHairProfile(),
      ...replies,
    },
    ...options,
  });
  const pressButton = name =>
    app.user.press(screen.getByRole('button', { name }));
  return { ...app, pressButton };
}

beforeEach(() => notificationAsync.mockClear());

describe('the timer', () => {
  test('counts down from four minutes', async () => {
    const { pressButton } = await renderTests();
    expect(screen.getByText('4:00')).toBeOnTheScreen();

    await pressButton('Start timer');
    await advanceTime(5000);

    expect(screen.getByText('3:55')).toBeOnTheScreen();
  });

  test('ends with one haptic after time in the background', async () => {
    const { pressButton } = await renderTests();
    await pressButton('Start timer');

    // The clock moves while no timer fires, as in a suspended app.
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await advanceTime(2000);

    expect(screen.getByText(/Time's up/)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('resumes after the app is restarted', async () => {
    const { deviceServices, pressButton } = await renderTests();
    await pressButton('Start timer');
    const restartTimeMs = Date.now() + MINUTE_MS;
    screen.unmount();

    await renderTests({ deviceServices });
    jest.setSystemTime(restartTimeMs);
    await advanceTime(1000);

    expect(screen.getByText('2:59')).toBeOnTheScreen();
  });

  test('ignores a countdown that ended long ago', async () => {
    const { deviceServices } = await renderTests();
    await deviceServices.keyValueStorage.setItem(
      'hairTestDeadline.porosity',
      String(Date.now() - 60 * MINUTE_MS)
    );
    screen.unmount();

    await renderTests({ deviceServices });
    await advanceTime(1000);

    expect(screen.getByText('4:00')).toBeOnTheScreen();
  });

  test('can be reset', async () => {
    const { pressButton } = await renderTests();
    await pressButton('Start timer');
    await advanceTime(5000);

    await pressButton('Reset timer');
    await advanceTime(5000);

    expect(screen.getByText('4:00')).toBeOnTheScreen();
  });
});

test('saves the pictured answer and opens the next test', async () => {
  const { api, user, pressButton } = await renderTests();

  await user.press(screen.getByRole('radio', { name: 'Sunk' }));
  await pressButton('Save answer');

  expect(await screen.findByText('The stretch test')).toBeOnTheScreen();
  expect(api.getRequests('POST /hair-tests')[0].body).toEqual({
    type: 'porosity',
    value: 'high',
  });
});

test('keeps the answer when saving fails', async () => {
  const { user, pressButton } = await renderTests({
    replies: { 'POST /hair-tests': replyTimeout() },
  });

  await user.press(screen.getByRole('radio', { name: 'Sunk' }));
  await pressButton('Save answer');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sunk' })).toBeChecked();
});

test('reaches the profile after three skips, even offline', async () => {
  const { pressButton } = await renderTests({ isOffline: true });

  await pressButton('Skip');
  await pressButton('Skip');
  await pressButton('Skip');

  expect(screen).toHavePathname('/my-hair');
});

test('leaves all the tests for later in one tap', async () => {
  const { pressButton } = await renderTests();

  await pressButton('Do these later');

  expect(screen).toHavePathname('/my-hair');
});

test('says that a skip keeps a known result', async () => {
  await renderTests({
    replies: { 'GET /hair-tests': { ...UNKNOWN_LEVELS, porosity: 'low' } },
  });

  expect(
    await screen.findByText(/we keep your last result: Low/)
  ).toBeOnTheScreen();
});
