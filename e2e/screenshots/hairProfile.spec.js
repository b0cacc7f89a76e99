const { captureScreen } = require('../support/captureScreen');
const { createHairProfile, createScan } = require('../support/hairProfiles');

function clickButton(name) {
  return ({ page }) => page.getByRole('button', { name }).click();
}

function scrollToText(text) {
  return ({ page }) =>
    page
      .getByText(text)
      .first()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

captureScreen('scan-result', {
  path: async ({ api }) => `/scans/${(await createScan(api, 3)).id}`,
  readyText: '82% confidence',
  endpoint: 'GET /scans/:scanId',
  states: {
    questions: {
      replies: {
        'GET /scans/:scanId': scan => ({
          ...scan,
          confidence: { ...scan.confidence, damage: 0.38 },
          needsCheck: { ...scan.needsCheck, damage: true },
        }),
      },
      isScrolledToEnd: true,
    },
    bottom: { isScrolledToEnd: true },
    answered: {
      act: async ({ page }) => {
        await page.getByRole('radio', { name: 'Coarse' }).click();
        await page.getByText('Changed by you').waitFor();
      },
      isScrolledToEnd: true,
    },
    'curl-sheet': { act: clickButton('Curl pattern: Type 3A. Change') },
    'thickness-sheet': { act: clickButton('Thickness: Fine. Change') },
    styled: {
      readyText: 'Pick my pattern',
      replies: {
        'GET /scans/:scanId': scan => ({
          ...scan,
          isStyled: true,
          needsCheck: { ...scan.needsCheck, curlPattern: true },
        }),
      },
    },
    straight: {
      replies: {
        'GET /scans/:scanId': scan => ({ ...scan, curlPattern: '1' }),
      },
    },
    superseded: {
      path: async ({ api }) => {
        const scan = await createScan(api);
        await createScan(api);
        return `/scans/${scan.id}`;
      },
    },
    guest: { isGuest: true, path: '/scans/private', readyText: 'Sign in' },
  },
});

captureScreen('hair-tests', {
  path: '/hair-tests/porosity?mode=sequence',
  readyText: 'The float test',
  states: {
    running: {
      act: async ({ page }) => {
        await page.getByRole('button', { name: 'Start timer' }).click();
        await page.getByRole('radio', { name: 'Sunk' }).click();
        await page.getByText('3:58').waitFor();
      },
      isScrolledToEnd: true,
    },
    elasticity: {
      path: '/hair-tests/elasticity?mode=sequence',
      readyText: 'The stretch test',
    },
    finished: {
      path: '/hair-tests/elasticity',
      readyText: 'The stretch test',
      act: async ({ page }) => {
        await page.getByRole('button', { name: 'Start timer' }).click();
        await page.getByText("Time's up").waitFor({ timeout: 30_000 });
      },
      isScrolledToEnd: true,
    },
    density: { path: '/hair-tests/density', readyText: 'The parting test' },
    redo: {
      path: async ({ api }) => {
        await createHairProfile(api);
        return '/hair-tests/density';
      },
      readyText: 'we keep your last result',
      isScrolledToEnd: true,
    },
    offline: {
      act: async ({ page }) => {
        await page.getByRole('radio', { name: 'Sunk' }).click();
        await page.context().setOffline(true);
        await page.getByRole('button', { name: 'Save answer' }).click();
        await page.getByText("We couldn't connect").waitFor();
      },
    },
    guest: { isGuest: true, readyText: 'Sign in' },
  },
});

async function prepareUntestedProfile({ api }) {
  await createScan(api);
  return '/my-hair';
}

captureScreen('hair-profile', {
  path: async ({ api }) => {
    await createHairProfile(api, { curlPattern: '4A', porosity: 'high' });
    return '/my-hair';
  },
  readyText: 'See my matches',
  endpoint: 'GET /profile',
  states: {
    cards: { act: scrollToText('Soaks up water fast') },
    bottom: { isScrolledToEnd: true },
    untested: { path: prepareUntestedProfile },
    'unknown-cards': {
      path: prepareUntestedProfile,
      act: scrollToText('Take the density test'),
    },
    empty: { path: '/my-hair', readyText: 'Scan my hair' },
    guest: { isGuest: true, path: '/my-hair', readyText: 'Sign in' },
  },
});

captureScreen('profile-history', {
  path: async ({ api }) => {
    await createHairProfile(api, { curlPattern: '3B' });
    await api.post('/hair-tests', { type: 'porosity', value: 'high' });
    await api.patch('/me', { chemicallyTreated: true });
    return '/profile-history';
  },
  readyText: 'Your correction',
  endpoint: 'GET /profile/history',
  states: {
    bottom: { isScrolledToEnd: true },
    empty: { path: '/profile-history', readyText: 'Nothing here yet' },
    guest: { isGuest: true, path: '/profile-history', readyText: 'Sign in' },
  },
});
