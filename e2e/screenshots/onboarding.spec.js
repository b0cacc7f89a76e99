const { generateEmail } = require('../support/accounts');
const { captureScreen } = require('../support/captureScreen');

const LONG_EMAIL =
  'maria.fernanda.de-los-santos-okonkwo@postgraduate.university.example.com';

function showPage(pageNumber) {
  return ({ page }) =>
    page.getByRole('tab', { name: `Page ${pageNumber} of 3` }).click();
}

async function requestCode(page, email = generateEmail()) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function openCodeStep(page, email) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill('408');
}

captureScreen('onboarding', {
  path: '/',
  isNewInstall: true,
  readyText: 'Get to know your hair',
  states: { match: { act: showPage(2) }, journey: { act: showPage(3) } },
});

captureScreen('sign-in', {
  path: '/sign-in',
  isGuest: true,
  readyText: 'What’s your email?',
  states: {
    'invalid-email': { act: ({ page }) => requestCode(page, 'amara@') },
    offline: {
      act: async ({ page }) => {
        await page.context().setOffline(true);
        await requestCode(page);
      },
    },
    code: { act: ({ page }) => openCodeStep(page, LONG_EMAIL) },
    'wrong-code': {
      act: async ({ page }) => {
        await openCodeStep(page);
        await page.getByLabel('Six-digit code').fill('000000');
        await page.getByText("That code isn't right").waitFor();
      },
    },
  },
});

captureScreen('profile-setup', {
  path: '/profile-setup',
  readyText: 'A little about you',
  states: {
    unanswered: {
      act: ({ page }) =>
        page.getByRole('button', { name: 'Continue to hair scan' }).click(),
    },
    filled: {
      isScrolledToEnd: true,
      act: async ({ page }) => {
        await page.getByLabel('Name').fill('Amara');
        await page.getByRole('radio', { name: /^Yes/ }).click();
      },
    },
  },
});

captureScreen('crash', {
  path: '/home',
  // Home cannot render a reply without rows.
  replies: { 'GET /home': {} },
  readyText: 'Something got tangled',
});

captureScreen('not-found', {
  path: '/no-such-page',
  isGuest: true,
  readyText: 'We can’t find that page',
});
