const fs = require('node:fs');

const {
  addScreenshot,
  FEEDBACK_MESSAGE,
  writeFeedback,
} = require('./support/feedback');
const { expect, test } = require('./support/fixtures');
const { extractZipFile, queryDatabase } = require('./support/python');

test('acceptance 12: deleting my data signs me out and records the request with its time', async ({
  page,
  shopper,
}) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete my data' }).click();
  const startTime = Date.now();
  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'DELETE'
  );

  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page).toHaveURL('/onboarding');
  await expect(page.getByText("we're deleting your data")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    shopper.credentials.accountId
  );
  await expect(shopper.api.get('/me')).rejects.toThrow('401');

  const { id } = await (await response).json();
  const [request] = queryDatabase(
    'SELECT requested_at FROM deletion_requests WHERE id = %s',
    id
  );
  expect(Date.parse(request.requested_at)).toBeGreaterThanOrEqual(startTime);
  expect(Date.parse(request.requested_at)).toBeLessThanOrEqual(Date.now());
});

test('feedback is stored with its screenshot', async ({ page, shopper }) => {
  await page.goto('/feedback');
  await writeFeedback(page);
  await addScreenshot(page);

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('heading', { name: 'Thanks' })).toBeVisible();
  expect(
    queryDatabase(
      'SELECT category, message, screenshot_id FROM feedback WHERE user_id = %s',
      shopper.credentials.accountId
    )
  ).toEqual([
    {
      category: 'bug',
      message: FEEDBACK_MESSAGE,
      screenshot_id: expect.any(String),
    },
  ]);
});

test('the downloaded archive holds my account and photos', async ({
  page,
  shopper,
}, testInfo) => {
  const photo = await shopper.api.uploadPhoto('scan');
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download', exact: true }).click();

  extractZipFile(await (await download).path(), testInfo.outputPath());
  const users = JSON.parse(
    fs.readFileSync(testInfo.outputPath('data/users.json'), 'utf8')
  );
  expect(users).toMatchObject([{ email: shopper.email }]);
  expect(fs.readdirSync(testInfo.outputPath('photos'))).toEqual([
    `${photo.id}.jpg`,
  ]);
});

test('an email switch is saved to the account', async ({ page, shopper }) => {
  await page.goto('/settings');

  await page.getByRole('switch', { name: 'Running low' }).click();

  await expect
    .poll(() => shopper.api.get('/me'))
    .toMatchObject({ runOutEmailsEnabled: false, orderEmailsEnabled: true });
});
