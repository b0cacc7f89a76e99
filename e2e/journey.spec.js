const { expect, test } = require('./support/fixtures');
const { createHairProfile } = require('./support/hairProfiles');
const { generateHairPhoto } = require('./support/photos');
const { findProduct } = require('./support/shelves');

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Two avoided ingredients, and a score that their deduction does not exhaust. */
function findConflictingProduct(api) {
  return findProduct(
    api,
    'shampoo',
    ({ journeyAvoidCount, match }) =>
      journeyAvoidCount === 2 && match.score > 30
  );
}

test('acceptance 6: an active Journey takes 15 off a match for each avoided ingredient, with a red badge', async ({
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api, { curlPattern: '1' });
  const product = await findConflictingProduct(shopper.api);
  await page.goto('/journey');
  await getButton(page, 'Start Journey').click();
  await expect(page.getByLabel('Day 0 of 90, active')).toBeVisible();

  await page.goto(`/products/${product.id}`);

  await expect(
    page.getByLabel(`${product.match.score - 30}% match`)
  ).toBeVisible();
  await expect(page.getByText('30 points off during your')).toBeVisible();
  await expect(page.getByText('Journey conflict')).toHaveCSS(
    'color',
    'rgb(179, 38, 30)'
  );
});

test('pausing restores the match of a flagged product at once', async ({
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api, { curlPattern: '1' });
  const { id, name, match } = await findConflictingProduct(shopper.api);
  await shopper.api.post('/shelf/items', { productId: id });
  await shopper.api.post('/journey');
  await page.goto('/journey');
  const flaggedProduct = page.getByRole('button', { name }).first();
  await flaggedProduct.click();
  await expect(page.getByText('Journey conflict')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Pause').click();
  await expect(page.getByText('Journey paused')).toBeVisible();
  await flaggedProduct.click();

  await expect(
    page.getByLabel(`${match.score}% match`).filter({ visible: true })
  ).toBeVisible();
});

test('a check-in whose upload failed is saved by a retry', async ({
  page,
  shopper,
}) => {
  await shopper.api.post('/journey');
  await page.route(
    '**/media',
    route => route.fulfill({ status: 503, body: 'Unavailable' }),
    { times: 1 }
  );
  await page.goto('/journey');
  await getButton(page, 'Check in').click();
  await page.getByLabel('How is your hair?').fill('Softer ends');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From gallery').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'hair.jpg',
    mimeType: 'image/jpeg',
    buffer: generateHairPhoto(),
  });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save check-in').click();
  await expect(page.getByText('is still here')).toBeVisible();

  await getButton(page, 'Save check-in').click();

  await expect(page.getByText('Done for this week')).toBeVisible();
  const { journey } = await shopper.api.get('/journey');
  expect(journey.checkIns).toMatchObject([
    { note: 'Softer ends', photo: { width: 720 } },
  ]);
});
