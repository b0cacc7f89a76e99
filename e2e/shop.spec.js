const { expect, test } = require('./support/fixtures');
const shop = require('./support/shop');

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getPayButton = page => page.getByRole('button', { name: /^Pay/ });
const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

async function openCheckout(page, api, address = shop.LONDON_ADDRESS) {
  const product = await shop.addProductToCart(api);
  await api.post('/addresses', address);
  await page.goto('/cart');
  await getButton(page, 'Checkout').click();
  return product;
}

async function listOrderStatuses(api) {
  return (await api.get('/orders')).items.map(order => order.status);
}

test('acceptance 8: a quantity of 5 with 3 in stock blocks checkout with "Only 3 available"', async ({
  page,
  shopper,
}) => {
  await shop.addProductToCart(shopper.api, {
    quantity: 5,
    availableQuantity: 3,
  });

  await page.goto('/cart');

  await expect(page.getByText('Only 3 available')).toBeVisible();
  await expect(getButton(page, 'Checkout')).toBeDisabled();

  await getButton(page, 'Change to 3').click();
  await expect(getButton(page, 'Checkout')).toBeEnabled();
});

test('acceptance 9: an address without a shipping rate shows "We can\'t ship here yet" and disables payment', async ({
  page,
  shopper,
}) => {
  await openCheckout(page, shopper.api, shop.REYKJAVIK_ADDRESS);

  await expect(page.getByText("We can't ship here yet")).toBeVisible();
  await expect(getPayButton(page)).toBeDisabled();
});

test('acceptance 10: a payment declined in the sheet fails the order and keeps the cart', async ({
  page,
  shopper,
}) => {
  const product = await openCheckout(page, shopper.api);

  await getPayButton(page).click();
  await shop.submitCard(page, shop.DECLINED_CARD);

  await expect(page.getByText('Payment declined')).toBeVisible();
  expect(await listOrderStatuses(shopper.api)).toEqual(['failed']);
  await getButton(page, 'Back to cart').click();
  await expect(getVisibleText(page, product.name)).toBeVisible();
  await expect(getButton(page, 'Checkout')).toBeEnabled();
});

test('a shopper buys a product for a new address', async ({
  page,
  shopper,
}) => {
  const product = await shop.addProductToCart(shopper.api);
  await shopper.api.delete(`/cart/items/${product.id}`);
  await page.goto(`/products/${product.id}`);

  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Cart, 1 item').click();
  await getButton(page, 'Checkout').click();
  await page.getByText('Add a delivery address').click();
  await getButton(page, 'Country: Choose').click();
  await page.getByRole('searchbox').fill('usa');
  await page.getByRole('radio', { name: 'United States' }).click();
  await page.getByLabel('Full name').fill('李 Amara');
  await page.getByLabel('Street address').fill('1 Fern Street');
  await page.getByLabel('City').fill('Oakland');
  await getButton(page, 'State: Choose').click();
  await page.getByRole('radio', { name: 'California' }).click();
  await page.getByLabel('ZIP code').fill(' 94 607');
  await getButton(page, 'Save address').click();
  await expect(page.getByText('Oakland, California 94607')).toBeVisible();
  await getPayButton(page).click();
  await shop.submitCard(page, shop.APPROVED_CARD);

  await expect(page.getByText('Thank you')).toBeVisible();
  await getButton(page, 'View order').click();
  await expect(page.getByText('Payment received')).toBeVisible();
  expect((await shopper.api.get('/cart')).lines).toEqual([]);
});

test('closing the payment sheet keeps the order, and paying later charges it once', async ({
  page,
  shopper,
}) => {
  await openCheckout(page, shopper.api);
  await getPayButton(page).click();

  await getButton(page, 'Close browser').click();
  await getButton(page, 'Continue to payment').click();
  await shop.submitCard(page, shop.APPROVED_CARD);

  await expect(page.getByText('Thank you')).toBeVisible();
  expect(await listOrderStatuses(shopper.api)).toEqual(['paid']);
});

test('an app restarted during payment finds its unpaid order in the cart', async ({
  page,
  shopper,
}) => {
  await openCheckout(page, shopper.api);
  await getPayButton(page).click();
  await expect(
    shop.getPaymentSheet(page).getByLabel('Card number')
  ).toBeVisible();

  await page.goto('/cart');
  await getButton(page, 'View order').click();
  await getButton(page, 'Continue to payment').click();
  await shop.submitCard(page, shop.APPROVED_CARD);

  await expect(page.getByText('Thank you')).toBeVisible();
});

test('cancelling a paid order shows its refund as the worker completes it', async ({
  page,
  shopper,
}) => {
  const order = await shop.createPaidOrder(shopper.api);
  await page.goto(`/orders/${order.id}`);

  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('Order cancelled')).toBeVisible();
  await expect(page.getByText(/refunded$/)).toBeVisible();
});

test('an open order follows a change made on another device', async ({
  page,
  shopper,
}) => {
  const order = await shop.createPaidOrder(shopper.api);
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByText('Payment received')).toBeVisible();

  await shopper.api.post(`/orders/${order.id}/cancel`);

  await expect(page.getByText('Order cancelled')).toBeVisible();
});
