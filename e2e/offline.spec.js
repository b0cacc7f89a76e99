const { API_URL } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { createHairProfile } = require('./support/hairProfiles');

const SIX_WEEKS_MS = 42 * 24 * 60 * 60 * 1000;
const API_URL_PATTERN = `${API_URL}/**`;

const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();
const getBanner = page => getVisibleText(page, "You're offline");

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function waitUntilStored(page, ...texts) {
  for (const text of texts) {
    await expect.poll(() => readStorage(page)).toContain(text);
  }
}

// The preview itself must still load, so only the API becomes unreachable.
async function disconnectApi(page) {
  await page.route(API_URL_PATTERN, route => route.abort());
}

async function addShelfItem(api) {
  const { products } = await api.get('/products?category=mask');
  await api.post('/shelf/items', { productId: products[0].id, openedAt: null });
  return products[0];
}

test('six weeks later and offline, My Hair is readable though never opened', async ({
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api, { curlPattern: '4C' });
  const product = await addShelfItem(shopper.api);
  const { steps } = await shopper.api.get('/routine');
  await page.goto('/home');
  await waitUntilStored(
    page,
    'hairProfile',
    'finishFirstItemIds',
    steps[0].frequency
  );

  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + SIX_WEEKS_MS);
  await page.goto('/my-hair');

  await expect(getBanner(page)).toBeVisible();
  await expect(getVisibleText(page, '4C')).toBeVisible();
  await page.getByRole('tab', { name: 'Routine' }).click();
  await expect(getVisibleText(page, steps[0].frequency)).toBeVisible();
  await page.getByRole('tab', { name: 'Shelf' }).click();
  await expect(getVisibleText(page, product.name)).toBeVisible();
});

test("a guest's catalog and opened product are readable after an offline start", async ({
  page,
  guest,
}) => {
  const [product] = (await guest.api.get('/products')).products;
  const productLink = page.getByRole('link', {
    name: `${product.name}, ${product.brand}`,
  });
  await page.goto('/catalog');
  await productLink.click();
  await waitUntilStored(page, 'inciName');

  await disconnectApi(page);
  await page.goto('/');
  await productLink.click();

  await expect(getBanner(page)).toBeVisible();
  await expect(getVisibleText(page, /^Ingredients/)).toBeVisible();
});

test('the banner clears and the screen loads once the API is back', async ({
  page,
  guest,
}) => {
  await disconnectApi(page);
  await page.goto('/catalog');
  await expect(getBanner(page)).toBeVisible();

  await page.unroute(API_URL_PATTERN);

  await expect(getBanner(page)).toBeHidden();
  await expect(page.getByRole('link').first()).toBeVisible();
});
