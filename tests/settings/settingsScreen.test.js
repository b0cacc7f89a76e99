import { fireEvent, screen } from '@testing-library/react-native';

import { getInitials } from '../../components/account/Avatar';
import { replyNever, replyWithError } from '../support/mockApi';
import { pressButton } from '../support/pressButton';
import { advanceTime, renderApp } from '../support/renderApp';

const EMAIL_SETTINGS = {
  orderEmailsEnabled: true,
  journeyEmailsEnabled: true,
  runOutEmailsEnabled: true,
};
const SERVER_ERROR = replyWithError(500, 'server_error', 'Please try later.');

function renderSettings(options) {
  return renderApp('/settings', { account: EMAIL_SETTINGS, ...options });
}

async function switchOff(name) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);
  await advanceTime(10);
}

test.each([
  ['amara', 'A'],
  ['Mary Jane Watson', 'MW'],
  ['élodie 🌸', 'É'],
  ['🌸', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('the header names the account', async () => {
  await renderSettings();

  expect(await screen.findByText('Amara')).toBeOnTheScreen();
  expect(screen.getByText('amara@example.com')).toBeOnTheScreen();
});

test.each([
  [/My exclusions/, '/exclusions'],
  [/Orders/, '/orders'],
  [/Addresses/, '/addresses'],
  [/Privacy/, '/privacy'],
  [/Send feedback/, '/feedback'],
  [/Data credits/, '/credits'],
])('the row %s opens %s', async (name, expectedPath) => {
  const { user } = await renderSettings();

  await pressButton(user, name);

  expect(screen).toHavePathname(expectedPath);
});

test('a guest gets sign-in and feedback, and no account actions', async () => {
  await renderSettings({ isGuest: true });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
  expect(screen.getByText('Send feedback')).toBeOnTheScreen();
  expect(screen.queryByText(/my data|Sign out|Orders/)).toBeNull();
});

test('sign-out stays available when the account fails to load', async () => {
  await renderSettings({ replies: { 'GET /me': SERVER_ERROR } });

  expect(await screen.findByText("Your details didn't load")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('a confirmed sign-out removes the tokens and local media', async () => {
  const { user, deviceServices } = await renderSettings();

  await pressButton(user, 'Sign out');
  await pressButton(user, 'Yes, sign out');
  await advanceTime(10);

  expect(screen).toHavePathname('/onboarding');
  expect(await deviceServices.tokenStore.load()).toBeNull();
  expect(deviceServices.clearLocalMedia).toHaveBeenCalled();
});

test('a credit links to its licence', async () => {
  const { user, deviceServices } = await renderApp('/credits');

  await user.press(
    await screen.findByRole('link', { name: 'Read the licence' })
  );

  expect(deviceServices.openBrowserSheet).toHaveBeenCalledWith(
    'https://opendatacommons.org/licenses/odbl/1-0/'
  );
});

describe('account details', () => {
  test('a saved name shows in the header', async () => {
    const { user } = await renderSettings();
    await pressButton(user, /Your details/);

    await user.type(screen.getByLabelText('Name'), ' Obi ');
    await pressButton(user, 'Save details');

    expect(await screen.findByText('Amara Obi')).toBeOnTheScreen();
  });

  test('a treatment change reloads the hair profile', async () => {
    const { api, user } = await renderSettings();
    await pressButton(user, /Your details/);
    const requestCount = api.getRequests('GET /profile').length;

    await user.press(screen.getByRole('radio', { name: /Yes/ }));
    await pressButton(user, 'Save details');
    await advanceTime(10);

    expect(api.getRequests('PATCH /me')[0].body.chemicallyTreated).toBe(true);
    expect(api.getRequests('GET /profile')).toHaveLength(requestCount + 1);
  });

  test('a failed save keeps what was typed', async () => {
    const { user } = await renderSettings({
      replies: { 'PATCH /me': SERVER_ERROR },
    });
    await pressButton(user, /Your details/);

    await user.type(screen.getByLabelText('Gender'), 'Woman');
    await pressButton(user, 'Save details');

    expect(await screen.findByText('Please try later.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gender')).toHaveDisplayValue('Woman');
  });
});

describe('email notifications', () => {
  test.each([
    ['Order updates', 'orderEmailsEnabled'],
    ['Journey check-ins', 'journeyEmailsEnabled'],
    ['Running low', 'runOutEmailsEnabled'],
  ])('"%s" saves only %s', async (name, field) => {
    const { api } = await renderSettings();

    await switchOff(name);

    expect(api.getRequests('PATCH /me')[0].body).toEqual({ [field]: false });
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('switches move before their saves have finished', async () => {
    await renderSettings({ replies: { 'PATCH /me': replyNever() } });

    await switchOff('Order updates');
    await switchOff('Running low');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
  });

  test('a switch reverts when its save fails', async () => {
    await renderSettings({ replies: { 'PATCH /me': SERVER_ERROR } });

    await switchOff('Running low');

    expect(await screen.findByText('Please try later.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Running low' })).toBeChecked();
  });
});
