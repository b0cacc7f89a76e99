const { expect, test } = require('./support/fixtures');
const { createHairProfile } = require('./support/hairProfiles');

const getFirstCard = page =>
  page.getByRole('link').filter({ visible: true }).first();

test('acceptance 1: a guest who opens a product sees no match, and is asked to sign in', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await getFirstCard(page).click();

  await expect(
    page.getByRole('button', { name: 'Sign in to see your match' })
  ).toBeVisible();
  await expect(page.getByLabel(/\d+% match/)).toHaveCount(0);
  await expect(page.getByText(/^\d+%$/)).toHaveCount(0);
});

test('scrolling the catalog loads more products', async ({ page, guest }) => {
  const secondPage = await guest.api.get('/products?page=2');
  const { name, brand } = secondPage.products[5];
  await page.goto('/catalog');
  await getFirstCard(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(
      page.getByRole('link', { name: `${name}, ${brand}` })
    ).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('a search with a typo finds the product', async ({ page, guest }) => {
  const { totalCount } = await guest.api.get('/products?search=shampoo');
  await page.goto('/catalog');

  await page.getByRole('searchbox').fill('Shampo0');

  await expect(
    page.getByText(`${totalCount} products for “shampoo”`)
  ).toBeVisible();
});

test('a pasted label names the excluded ingredient', async ({
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api);
  await page.goto('/exclusions');
  const savedReply = page.waitForResponse(
    response => response.request().method() === 'PUT'
  );
  await page.getByRole('switch', { name: 'Fragrance' }).click();
  await savedReply;

  await page.goto('/label-check');
  await page.getByRole('tab', { name: 'Paste label' }).click();
  await page.getByLabel('Ingredient list').fill('Aqua, Glycerin, Limonene');
  await page.getByRole('button', { name: 'Check ingredients' }).click();

  await expect(page.getByRole('alert')).toContainText(/you exclude.*limonene/i);
});
