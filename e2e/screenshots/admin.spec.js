const path = require('node:path');

const { test, uploadProductFile } = require('../support/admin');
const { SCREENSHOT_DIRECTORY } = require('../support/environment');
const { createPaidOrder } = require('../support/shop');

const MAX_IMAGE_HEIGHT = 2000;
const LIST_NAMES = [
  'orders',
  'refunds',
  'stock',
  'shipping',
  'products',
  'imports',
  'ingredients',
  'rules',
  'unrecognized',
  'articles',
  'guides',
  'routine',
  'ads',
  'feedback',
  'deletions',
  'audit',
];
const PRODUCT_FILE = [
  'barcode,brand,name,category,ingredients,price,stock',
  '2900000000117,Zephyrine,Marula Mask,mask,"Aqua, Cetyl Alcohol, Manketti Extract",18.50,2',
  '2900000000124,Zephyrine,Marula Rinse,conditioner,"Aqua, Manketti Extract, Silkbond",12.00,40',
  '2900000000130,Zephyrine,Marula Wash,shampoo,"Aqua, Coco-Glucoside",11.00,40',
  '3.6E+12,Zephyrine,Marula Oil,oil,Squalane,21.00,12',
  '2900000000148,Zephyrine,Marula Balm,lip balm,Squalane,6.00,12',
];

/** Grows the window to the page, so that the floating bars are where they belong. */
async function capturePage(page, name) {
  const viewport = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);
  const height = await page.evaluate(() => document.body.scrollHeight);
  await page.setViewportSize({
    width: viewport.width,
    height: Math.min(Math.max(height, viewport.height), MAX_IMAGE_HEIGHT),
  });
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, 'admin', `${name}.png`),
  });
  await page.setViewportSize(viewport);
}

async function openFirstRecord(page, listUrl) {
  await page.goto(listUrl);
  await page.locator('.record-link').first().click();
  await page.locator('.back-link').waitFor();
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test.describe('admin', () => {
  test('sign-in', async ({ adminPage: page }) => {
    await page.goto('/admin/nowhere');
    await capturePage(page, 'not-found');
    await page.goto('/admin/');
    await pressButton(page, 'Sign out');
    await page.getByLabel('Work email').fill('editor@tresswise.test');
    await capturePage(page, 'sign-in');
    await pressButton(page, 'Send code');
    await page.getByLabel('Six-digit code').fill('12');
    await pressButton(page, 'Sign in');
    await page.getByText('Enter the six digits.').waitFor();
    await capturePage(page, 'sign-in-code');
  });

  test('import', async ({ adminPage: page }) => {
    await uploadProductFile(page, 'spring-range.csv', PRODUCT_FILE);
    await page.getByText('3 to add').waitFor();
    await capturePage(page, 'import-report');
    await pressButton(page, 'Import 3 products');
    await page.getByText('Import complete').waitFor();
    await capturePage(page, 'import-complete');
    await openFirstRecord(page, '/admin/unrecognized/');
    await capturePage(page, 'unrecognized-entry');
  });

  test('product', async ({ adminPage: page }) => {
    await page.goto('/admin/products/new/');
    await page.getByLabel('Name').fill('Marula Cream');
    await page.getByLabel('Category').selectOption('Leave-in');
    await page.getByLabel('Barcode').fill('3.6E+12');
    await page.getByLabel('Price').fill('twelve');
    await page
      .getByLabel('Ingredient list')
      .fill('Aqua, Glycerine, Dimethicone, Manketti Extract, Linalool');
    await pressButton(page, 'Save');
    await page.getByText('Not saved').waitFor();
    await page.getByText('4 of 5 recognised').waitFor();
    await capturePage(page, 'product-errors');

    await page.getByLabel('Barcode').fill('');
    await page.getByLabel('Price').fill('12');
    await pressButton(page, 'Save');
    await page.getByText('Product created.').waitFor();
    const otherPage = await page.context().newPage();
    await otherPage.goto(page.url());
    await otherPage.getByLabel('Price').fill('14.50');
    await pressButton(otherPage, 'Save');
    await otherPage.getByText('4 of 5 recognised').waitFor();
    await capturePage(otherPage, 'product');
    await pressButton(page, 'Save');
    await page.getByText('someone changed this').waitFor();
    await capturePage(page, 'product-conflict');
  });

  test('forms', async ({ adminPage: page }) => {
    for (const [name, listUrl] of Object.entries({
      ingredient: '/admin/ingredients/?search=shea+butter&tab=rated',
      rule: '/admin/rules/?search=alcohol',
      guide: '/admin/guides/',
      advice: '/admin/routine/',
      ad: '/admin/ads/',
      'shipping-rate': '/admin/shipping/',
    })) {
      await openFirstRecord(page, listUrl);
      await capturePage(page, name);
    }
    await openFirstRecord(page, '/admin/articles/');
    await page.locator('.article-preview h2').first().waitFor();
    await capturePage(page, 'article');
    await page.getByRole('link', { name: 'Record a review' }).click();
    await page.getByLabel('Credential').waitFor();
    await capturePage(page, 'review');
  });

  test('lists', async ({ adminPage: page, shopper }) => {
    const order = await createPaidOrder(shopper.api);
    await shopper.api.post('/feedback', {
      category: 'bug',
      message: 'The barcode scanner stays dark.\nIt worked last week.',
      screenshotUrl: (await shopper.api.uploadPhoto('feedback')).url,
    });

    await page.goto(`/admin/orders/details/?id=${order.id}`);
    await capturePage(page, 'order');
    for (const name of LIST_NAMES) {
      await page.goto(`/admin/${name}/`);
      await capturePage(page, `list-${name}`);
    }
    await page.goto('/admin/');
    await capturePage(page, 'dashboard');
    await page.emulateMedia({ colorScheme: 'dark' });
    await capturePage(page, 'dashboard-dark');
    await page.setViewportSize({ width: 390, height: 844 });
    await capturePage(page, 'dashboard-narrow');
  });
});
