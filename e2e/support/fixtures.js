const { test: baseTest, expect } = require('@playwright/test');

const { createApi, createShopper, storeSession } = require('./accounts');
const { API_URL } = require('./environment');

const test = baseTest.extend({
  page: async ({ page }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await page.addInitScript(
      apiUrl => localStorage.setItem('apiUrl', apiUrl),
      API_URL
    );
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  /** A guest who is past onboarding. */
  guest: async ({ page, request }, use) => {
    await storeSession(page);
    await use({ api: createApi(request) });
  },

  /** A new, signed-in account that has completed Profile Setup. */
  shopper: async ({ page, request }, use) => {
    const shopper = await createShopper(request);
    await storeSession(page, shopper.credentials);
    await use(shopper);
  },
});

module.exports = { expect, test };
