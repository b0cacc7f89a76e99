const { generateEmail, readSignInCode } = require('./support/accounts');
const { API_URL } = require('./support/environment');
const { expect, test } = require('./support/fixtures');

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function signInWithCode(page, request, email) {
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(request, email.toLowerCase()));
}

function readCredentials(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('credentials')));
}

function changeCredentials(page, changes) {
  return page.evaluate(newValues => {
    const credentials = JSON.parse(localStorage.getItem('credentials'));
    localStorage.setItem(
      'credentials',
      JSON.stringify({ ...credentials, ...newValues })
    );
  }, changes);
}

test('a new user signs in, completes Profile Setup and reaches the scan', async ({
  page,
  request,
}) => {
  await page.goto('/');
  await getButton(page, 'Sign in with email').click();
  await signInWithCode(page, request, generateEmail().toUpperCase());

  await page.getByLabel('Name', { exact: true }).fill('Zoë');
  await page.getByRole('radio', { name: /^Yes/ }).click();
  await getButton(page, 'Continue to hair scan').click();
  await expect(page).toHaveURL('/scan');

  await page.goto('/');
  await expect(page).toHaveURL('/home');
  await expect(page.getByText(/Zoë/).first()).toBeVisible();
});

test('a guest lands in the catalog, also at the next launch', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await expect(page).toHaveURL('/catalog');

  await page.goto('/');
  await expect(page).toHaveURL('/catalog');
});

test('sign-in returns to the interrupted screen', async ({
  page,
  request,
  guest,
}) => {
  await page.goto('/journey');
  await getButton(page, 'Sign in').click();

  await signInWithCode(page, request, 'shopper@tresswise.test');

  await expect(page).toHaveURL('/journey');
  await expect(getButton(page, 'Sign in')).toBeHidden();
});

test('a refused access token is refreshed without a sign-out', async ({
  page,
  shopper,
}) => {
  await page.goto('/');
  await changeCredentials(page, { accessToken: 'expired' });

  await page.goto('/home');

  await expect
    .poll(async () => (await readCredentials(page)).accessToken)
    .not.toBe('expired');
  expect((await readCredentials(page)).refreshToken).not.toBe(
    shopper.credentials.refreshToken
  );
  await expect(page.getByText(/Amara/).first()).toBeVisible();
});

test('a revoked session signs the user out', async ({
  page,
  request,
  shopper,
}) => {
  await request.post(`${API_URL}/auth/sign-out`, {
    headers: { Authorization: `Bearer ${shopper.credentials.refreshToken}` },
  });

  await page.goto('/home');

  await expect(page.getByText("You've been signed out")).toBeVisible();
  await expect(page).toHaveURL('/onboarding');
  expect(await readCredentials(page)).toBeNull();
});
