const { captureScreen } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { addScreenshot, writeFeedback } = require('../support/feedback');

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function failRequest(page, path, action) {
  await page.route(API_URL + path, route =>
    route.fulfill({ status: 502, body: '' })
  );
  await action();
  await page.getByRole('alert').waitFor();
}

captureScreen('settings', {
  path: '/settings',
  readyText: 'Amara',
  endpoint: 'GET /me',
  states: {
    bottom: { isScrolledToEnd: true },
    guest: { isGuest: true, readyText: 'Make it yours' },
    'long-text': {
      replies: {
        'GET /me': account => ({
          ...account,
          displayName: 'Amara Oluwadamilola Featherstonehaugh-Okonkwo',
          email: 'amara.oluwadamilola.featherstonehaugh@university.example.com',
        }),
      },
    },
  },
});

captureScreen('settings-sheets', {
  path: '/settings',
  readyText: 'Amara',
  act: ({ page }) => pressButton(page, 'Your details'),
  states: {
    'sign-out': { act: ({ page }) => pressButton(page, 'Sign out') },
    export: { act: ({ page }) => pressButton(page, 'Download my data') },
    'export-pending': {
      act: async ({ page }) => {
        await page.route(`${API_URL}/me/export-link`, () => {});
        await pressButton(page, 'Download my data');
        await pressButton(page, /^Download$/);
      },
    },
    'export-failed': {
      act: async ({ page }) => {
        await pressButton(page, 'Download my data');
        await failRequest(page, '/me/export?*', () =>
          pressButton(page, /^Download$/)
        );
      },
    },
    deletion: { act: ({ page }) => pressButton(page, 'Delete my data') },
    'deletion-failed': {
      act: async ({ page }) => {
        await pressButton(page, 'Delete my data');
        await failRequest(page, '/me', () =>
          pressButton(page, 'Delete for good')
        );
      },
    },
  },
});

captureScreen('feedback', {
  path: '/feedback',
  readyText: 'We’re listening',
  states: {
    guest: { isGuest: true },
    invalid: { act: ({ page }) => pressButton(page, 'Send') },
    draft: {
      act: async ({ page }) => {
        await writeFeedback(page);
        await addScreenshot(page);
      },
    },
    offline: {
      act: async ({ page }) => {
        await writeFeedback(page);
        await page.context().setOffline(true);
        await page.getByText('needs a connection').waitFor();
      },
    },
    failed: {
      act: async ({ page }) => {
        await writeFeedback(page);
        await failRequest(page, '/feedback', () => pressButton(page, 'Send'));
      },
    },
    leaving: {
      act: async ({ page }) => {
        await writeFeedback(page);
        await pressButton(page, 'Back');
      },
    },
    sent: {
      act: async ({ page }) => {
        await writeFeedback(page);
        await pressButton(page, 'Send');
        await page.getByText('Thanks').waitFor();
      },
    },
  },
});

captureScreen('privacy', {
  path: '/privacy',
  isGuest: true,
  readyText: 'Your hair, your data',
  states: { bottom: { isScrolledToEnd: true } },
});

captureScreen('credits', {
  path: '/credits',
  isGuest: true,
  readyText: 'Built on shared work',
  states: { bottom: { isScrolledToEnd: true } },
});
