import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { replyTimeout, replyWithError } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { DESTINATION_ROUTES as routes, pressButton } from './support';

function renderProfileSetup(replies) {
  return renderApp('/profile-setup?origin=onboarding', {
    account: { displayName: null, chemicallyTreated: null },
    replies,
    routes,
  });
}

async function answerAndContinue(user, answer) {
  await user.press(await screen.findByRole('radio', { name: answer }));
  await pressButton(user, 'Continue to hair scan');
}

test('the treatment question must be answered', async () => {
  const { api, user } = await renderProfileSetup();

  await pressButton(user, 'Continue to hair scan');

  expect(await screen.findByText('Choose yes or no.')).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')).toEqual([]);
});

test('name and gender are optional', async () => {
  const { api, user } = await renderProfileSetup();

  await answerAndContinue(user, /^No/);

  await screen.findByText('Scan screen');
  expect(api.getRequests('PATCH /me')[0].body).toEqual({
    displayName: null,
    gender: null,
    chemicallyTreated: false,
  });
});

test('name and gender are saved as typed', async () => {
  const { api, user } = await renderProfileSetup();

  await user.paste(screen.getByLabelText('Name'), 'Zoë ');
  await user.paste(screen.getByLabelText('Gender'), 'Non-binary');
  await answerAndContinue(user, /^Yes/);

  await screen.findByText('Scan screen');
  expect(api.getRequests('PATCH /me')[0].body).toEqual({
    displayName: 'Zoë',
    gender: 'Non-binary',
    chemicallyTreated: true,
  });
});

test('allergies can be set before the first match', async () => {
  const { user } = await renderProfileSetup();

  await pressButton(user, /Allergic to anything/);

  expect(screen).toHavePathname('/exclusions');
});

test('saved exclusions are summarized', async () => {
  await renderProfileSetup({
    'GET /exclusions': { groups: ['fragrance'], ingredients: [{ id: 'a' }] },
  });

  expect(
    await screen.findByText('Leaving out fragrance and 1 ingredient')
  ).toBeOnTheScreen();
});

test('leaving the scan leads to Home', async () => {
  const { user } = await renderProfileSetup();
  await answerAndContinue(user, /^No/);
  await screen.findByText('Scan screen');

  await act(async () => router.back());

  expect(screen).toHavePathname('/home');
});

test("the server's field error is shown at its field", async () => {
  const { user } = await renderProfileSetup({
    'PATCH /me': replyWithError(422, 'validation_failed', 'Check the form.', {
      fields: { displayName: ['That name is too long.'] },
    }),
  });

  await answerAndContinue(user, /^No/);

  expect(await screen.findByText('That name is too long.')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the answers', async () => {
  const { user } = await renderProfileSetup({ 'PATCH /me': replyTimeout() });

  await user.paste(screen.getByLabelText('Name'), 'Zoë');
  await answerAndContinue(user, /^No/);

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Zoë')).toBeOnTheScreen();
});

test('an unfinished setup resumes at the next launch', async () => {
  const { deviceServices } = await renderProfileSetup();
  await advanceTime(2000);
  screen.unmount();

  await renderApp('/', { deviceServices, routes, isOffline: true });

  expect(screen).toHavePathname('/profile-setup');
});
