const { expect, test, uploadProductFile } = require('./support/admin');
const { createHairProfile } = require('./support/hairProfiles');
const { createPaidOrder } = require('./support/shop');

test('a product created in the admin is matched in the app', async ({
  adminPage,
  page,
  shopper,
}) => {
  await createHairProfile(shopper.api);

  await adminPage.getByRole('link', { name: 'New product' }).click();
  await adminPage.getByLabel('Name').fill('Zinnia Rinse');
  await adminPage.getByLabel('Category').selectOption('Conditioner');
  await adminPage
    .getByLabel('Ingredient list')
    .fill('Aqua, Cetearyl Alcohol, Glycerin, Parfum');
  await expect(adminPage.getByText('4 of 4 recognised')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Save' }).click();
  await expect(adminPage.getByText('Product created.')).toBeVisible();

  await page.goto('/catalog');
  await page.getByRole('searchbox').fill('Zinnia Rinse');
  await page.getByRole('link', { name: /Zinnia Rinse/ }).click();
  await expect(page).toHaveURL(/\/products\//);
  await expect(
    page.getByRole('img', { name: /^\d+% match/ }).filter({ visible: true })
  ).toBeVisible();
});

test("shipping an order moves the app's timeline", async ({
  adminPage,
  page,
  shopper,
}) => {
  const order = await createPaidOrder(shopper.api);
  await page.goto(`/orders/${order.id}`);
  const timeline = page.getByRole('list', { name: 'Order timeline' });
  await expect(timeline).toContainText('Payment received');
  await expect(timeline).not.toContainText('On its way');

  await adminPage.getByRole('link', { name: 'Orders', exact: true }).click();
  await adminPage.getByRole('link', { name: order.number }).click();
  await adminPage.getByLabel('Tracking number').fill('RM123456789GB');
  await adminPage.getByRole('button', { name: 'Mark shipped' }).click();

  await expect(timeline).toContainText('On its way');
  await expect(page.getByText('RM123456789GB')).toBeVisible();
});

test('a file is checked, confirmed and imported', async ({
  adminPage,
  guest,
}) => {
  const countProducts = async () =>
    (await guest.api.get('/products?search=zephyrine')).totalCount;

  await uploadProductFile(adminPage, 'spring.csv', [
    'Barcode;Brand;Name;Category;Ingredients',
    '2900000000018;Zephyrine;Zest Wash;Shampoo;Aqua, Coco-Glucoside',
    '2900000000025;Zephyrine;Zest Mask;Mask;Aqua, Cetyl Alcohol',
    '3.6E+12;Zephyrine;Zest Oil;Oil;Squalane',
  ]);
  await expect(adminPage.getByText('2 to add')).toBeVisible();
  await expect(
    adminPage.getByRole('row', { name: /^4 Rejected A spreadsheet rounded/ })
  ).toBeVisible();
  expect(await countProducts()).toBe(0);

  await adminPage.getByRole('button', { name: 'Import 2 products' }).click();

  await expect(adminPage.getByText('Import complete')).toBeVisible();
  expect(await countProducts()).toBe(2);
});
