import { screen, within } from '@testing-library/react-native';

import { buildHairProfile } from '../support/hairBuilders';
import { replyTimeout, replyWithError } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';

function renderProfile(profile = buildHairProfile(), options) {
  return renderApp('/my-hair', {
    replies: { 'GET /profile': profile },
    routes: { scan: () => null, exclusions: () => null },
    ...options,
  });
}

async function findCard(feature) {
  return within(await screen.findByTestId(`feature-card-${feature}`));
}

test('asks a guest to sign in', async () => {
  await renderProfile(null, { isGuest: true });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the summary opens the first missing test', async () => {
  const { user } = await renderProfile(
    buildHairProfile({ elasticity: 'unknown' })
  );

  await user.press(await screen.findByRole('button', { name: 'Test now' }));

  expect(screen).toHavePathname('/hair-tests/elasticity');
});

test('invites a first scan', async () => {
  const { user } = await renderProfile(replyWithError(404, 'no_profile', ''));

  await user.press(await screen.findByRole('button', { name: 'Scan my hair' }));

  expect(screen).toHavePathname('/scan');
});

test('offers a retry when the profile does not load', async () => {
  const { api, user } = await renderProfile(replyTimeout());
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setReplies({ 'GET /profile': buildHairProfile() });

  await user.press(retryButton);

  expect(await screen.findByText('Curly, with fine strands')).toBeOnTheScreen();
});

test('shows the value, meaning, care and review status on a card', async () => {
  await renderProfile();

  const card = await findCard('porosity');

  expect(card.getByText('High')).toBeOnTheScreen();
  expect(card.getByText('Meaning of porosity')).toBeOnTheScreen();
  expect(card.getByText('Care of porosity')).toBeOnTheScreen();
  expect(card.getByText(/Not yet reviewed/)).toBeOnTheScreen();
});

test('says that an unknown value lowers the confidence of matches', async () => {
  await renderProfile(
    buildHairProfile({ porosity: 'unknown', density: 'unknown' })
  );

  expect(
    await screen.findByText(/lower confidence .* porosity and density/)
  ).toBeOnTheScreen();
});

test('shows the new value on return from a single test', async () => {
  const { api, user } = await renderProfile(
    buildHairProfile({ density: 'unknown' })
  );
  await user.press(await screen.findByText('Take the density test'));
  api.setReplies({
    'POST /hair-tests': { density: 'low' },
    'GET /profile': buildHairProfile({ density: 'low' }),
  });

  await user.press(screen.getByRole('radio', { name: 'Plenty' }));
  await user.press(screen.getByRole('button', { name: 'Save answer' }));

  const card = await findCard('density');
  expect(await card.findByText('Low')).toBeOnTheScreen();
});

test('links an unconfirmed estimate to its scan', async () => {
  const { user } = await renderProfile(
    buildHairProfile({ uncheckedFeature: 'thickness' })
  );

  await user.press(await screen.findByText('Check this'));

  expect(screen).toHavePathname('/scans/scan-1');
});

test.each([
  ['Rescan', '/scan'],
  ['Redo tests', '/hair-tests/porosity'],
  ['Profile history', '/profile-history'],
  ['My exclusions', '/exclusions'],
])('opens %s', async (label, expectedPathname) => {
  const { user } = await renderProfile();

  await user.press(await screen.findByText(label));

  expect(screen).toHavePathname(expectedPathname);
});

test('stays readable after an offline restart', async () => {
  const { deviceServices } = await renderProfile();
  await findCard('porosity');
  await advanceTime(3000);
  screen.unmount();

  await renderProfile(null, { deviceServices, isOffline: true });

  expect(await screen.findByText('Meaning of porosity')).toBeOnTheScreen();
});

test('switches to another segment', async () => {
  const { user } = await renderProfile();
  await findCard('porosity');

  await user.press(screen.getByRole('tab', { name: 'Shelf' }));

  expect(screen.getByRole('tab', { name: 'Shelf' })).toBeSelected();
  expect(screen.queryByText('Meaning of porosity')).toBeNull();
});
