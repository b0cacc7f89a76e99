const { readSignInCode } = require('./accounts');
const { API_URL } = require('./environment');
const { expect, test: appTest } = require('./fixtures');

const EDITOR_EMAIL = 'editor@tresswise.test';

async function signInAsEditor(page, request) {
  await page.goto('/admin/');
  await page.getByLabel('Work email').fill(EDITOR_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  const code = await readSignInCode(request, EDITOR_EMAIL);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
}

async function uploadProductFile(page, name, lines) {
  await page.goto('/admin/imports/');
  await page.getByLabel('Product file').setInputFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await page.getByRole('button', { name: 'Check file' }).click();
}

const test = appTest.extend({
  /** A desktop browser in which the test editor is signed in to the admin. */
  adminPage: async ({ browser, request }, use) => {
    const context = await browser.newContext({
      baseURL: API_URL,
      viewport: { width: 1440, height: 900 },
      deviceScaleFactor: 1,
      hasTouch: false,
    });
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await signInAsEditor(page, request);
    await use(page);
    await context.close();
    expect(errors, 'script errors and policy violations').toEqual([]);
  },
});

module.exports = { expect, test, uploadProductFile };
