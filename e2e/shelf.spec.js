const { expect, test } = require('./support/fixtures');
const { createHairProfile } = require('./support/hairProfiles');
const { findProduct, getShampooOpeningDate } = require('./support/shelves');

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

async function addShampoo(api, daysLeft) {
  const shampoo = await findProduct(api, 'shampoo');
  await api.post('/shelf/items', {
    productId: shampoo.id,
    openedAt: getShampooOpeningDate(shampoo, daysLeft),
  });
  return shampoo;
}

test('acceptance 7: with 30 days of shampoo left, Home recommends none and says to finish it first', async ({
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api);
  const shampoo = await findProduct(shopper.api, 'shampoo');
  await page.goto(`/products/${shampoo.id}`);
  await getButton(page, 'I already own this').click();
  await page.getByRole('button', { name: /^Opened on/ }).click();
  await page.getByLabel('Date picker').fill(getShampooOpeningDate(shampoo, 30));
  await getButton(page, 'Add to shelf').click();
  await expect(getButton(page, 'On your shelf')).toBeVisible();

  await page.goto('/home');

  await expect(
    page.getByText(`You still have ${shampoo.name}—finish it first`)
  ).toBeVisible();
  await expect(page.getByText('About 30 days left')).toBeVisible();
  await expect(page.getByText('Conditioners for you')).toBeVisible();
  await expect(page.getByText('Shampoos for you')).toHaveCount(0);
});

test('marking the shampoo used up brings its recommendations back', async ({
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api);
  const shampoo = await addShampoo(shopper.api, 30);
  await page.goto('/home');
  await page.getByText('finish it first').click();
  await expect(getButton(page, 'In use · 1')).toBeVisible();

  await getVisibleText(page, shampoo.name).last().click();
  await page.getByRole('tab', { name: 'Used up' }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('Shampoos for you')).toBeVisible();
});

test('the hint on another shampoo leaves it for sale', async ({
  page,
  shopper,
}) => {
  const owned = await addShampoo(shopper.api, 30);
  const other = await findProduct(
    shopper.api,
    'shampoo',
    product => product.id !== owned.id && product.isInStock
  );

  await page.goto(`/products/${other.id}`);

  await expect(page.getByText('finish it first')).toBeVisible();
  await expect(getButton(page, 'Add to cart')).toBeEnabled();
});

test('a checked label is saved to the shelf', async ({ page, shopper }) => {
  await page.goto('/label-check');
  await page.getByRole('tab', { name: 'Paste label' }).click();
  await page.getByLabel('Ingredient list').fill('Aqua, Glycerin');
  await getButton(page, 'Check ingredients').click();

  await getButton(page, 'Save to my shelf').click();
  await page.getByLabel('Product name').fill('Salon mask');
  await getButton(page, 'Mask').click();
  await getButton(page, 'Save product').click();
  await getButton(page, 'View on your shelf').click();

  await expect(getVisibleText(page, 'About 80 days left')).toBeVisible();
  const { items } = await shopper.api.get('/shelf');
  expect(items[0].product).toMatchObject({
    name: 'Salon mask',
    isPrivate: true,
  });
});
