const { generateEmail, readSignInCode } = require('./support/accounts');
const { API_URL } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { createHairProfile } = require('./support/hairProfiles');
const { generateHairPhoto } = require('./support/photos');
const {
  denyCamera,
  pickGalleryPhoto,
  recordUploads,
  takePhoto,
} = require('./support/scanActions');

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function getMatchRings(page, name) {
  return page.getByRole('img', { name });
}

async function answerTest(page, answer) {
  await page.getByRole('radio', { name: answer }).click();
  await clickButton(page, 'Save answer');
}

test('acceptance 2: a denied camera offers the gallery and the settings', async ({
  page,
  shopper,
}) => {
  await denyCamera(page);

  await page.goto('/scan');

  await expect(page.getByText('Tresswise needs the camera')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' })
  ).toBeVisible();
  await pickGalleryPhoto(page, generateHairPhoto());
  await clickButton(page, 'Analyse');
  await expect(page.getByText('82% confidence in type 3')).toBeVisible();
  expect((await shopper.api.get('/profile')).curlPattern).toBe('3A');
});

test('acceptance 4: a skipped porosity test is unknown and lowers confidence', async ({
  page,
  shopper,
}) => {
  await page.goto('/scan');
  await takePhoto(page);
  await clickButton(page, 'Analyse');
  await clickButton(page, 'Continue to tests');

  await clickButton(page, 'Skip');
  await answerTest(page, 'Sprang back');
  await answerTest(page, 'A thin line');

  await expect(page.getByTestId('feature-card-porosity')).toContainText(
    'Unknown'
  );
  await expect(page.getByTestId('feature-card-elasticity')).toContainText(
    'High'
  );
  expect((await shopper.api.get('/profile')).porosity).toBe('unknown');
  await clickButton(page, 'See my matches');
  await getMatchRings(page, /match, lower confidence/)
    .first()
    .click();
  await expect(
    page.getByText('Lower confidence').filter({ visible: true }).first()
  ).toBeVisible();
});

test('acceptance 5: a changed porosity recomputes matches in a new version', async ({
  page,
  shopper,
}) => {
  const { version } = await createHairProfile(shopper.api, { porosity: 'low' });
  const readScores = () =>
    getMatchRings(page, /% match/).evaluateAll(rings =>
      rings.map(ring => ring.ariaLabel)
    );
  await page.goto('/home');
  await getMatchRings(page, /% match/)
    .first()
    .waitFor();
  const earlierScores = await readScores();

  await page.getByRole('tab', { name: 'My Hair' }).click();
  await clickButton(page, 'Porosity: Low. Change');
  await answerTest(page, 'Sunk');

  await expect(page.getByText(`Version ${version + 1}`)).toBeVisible();
  await clickButton(page, 'See my matches');
  await getMatchRings(page, /% match/)
    .first()
    .waitFor();
  await expect.poll(readScores).not.toEqual(earlierScores);
  const { rows } = await shopper.api.get('/home');
  expect(rows[0].products[0].match.profileVersion).toBe(version + 1);
});

test('a retry after a lost reply uploads nothing and makes one version', async ({
  page,
  shopper,
}) => {
  const uploads = recordUploads(page);
  await page.route(
    `${API_URL}/scans`,
    async route => {
      await route.fetch();
      await route.fulfill({ status: 502 });
    },
    { times: 1 }
  );
  await page.goto('/scan');
  await takePhoto(page);
  await clickButton(page, 'Analyse');

  await clickButton(page, 'Retry');

  await expect(page.getByText('82% confidence in type 3')).toBeVisible();
  expect(uploads).toHaveLength(1);
  expect((await shopper.api.get('/profile')).version).toBe(1);
});

test('a new user reaches a first match with the tests left for later', async ({
  page,
  request,
}) => {
  const email = generateEmail();
  await page.goto('/');
  await clickButton(page, 'Sign in with email');
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(request, email));
  await page.getByRole('radio', { name: /^No/ }).click();
  await clickButton(page, 'Continue to hair scan');

  await takePhoto(page);
  await clickButton(page, 'Analyse');
  await clickButton(page, 'Continue to tests');
  await clickButton(page, 'Do these later');
  await clickButton(page, 'See my matches');

  await expect(getMatchRings(page, /% match/).first()).toBeVisible();
});
