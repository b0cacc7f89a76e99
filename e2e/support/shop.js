const { randomUUID } = require('node:crypto');

const { PREVIEW_URL } = require('./environment');

const APPROVED_CARD = '4242 4242 4242 4242';
const DECLINED_CARD = '4000 0000 0000 0002';
const MAXIMUM_QUANTITY = 10;

const LONDON_ADDRESS = {
  name: 'Amara Okafor',
  line1: '14 Larkspur Row',
  city: 'London',
  postalCode: 'E8 3PB',
  country: 'GB',
};
// The seed has no shipping rate for Iceland.
const REYKJAVIK_ADDRESS = {
  name: 'Sigrún Jónsdóttir',
  line1: 'Laugavegur 22',
  city: 'Reykjavík',
  postalCode: '101',
  country: 'IS',
};

/** Adds the first product with `availableQuantity` units (10 means 10 or more) to the cart. */
async function addProductToCart(
  api,
  { category, quantity = 1, availableQuantity = MAXIMUM_QUANTITY } = {}
) {
  const filters = `pageSize=50&minPriceMinor=1${category ? `&category=${category}` : ''}`;
  for (let page = 1; ; page += 1) {
    const { products } = await api.get(`/products?${filters}&page=${page}`);
    if (products.length === 0) {
      throw new Error(`No product has availableQuantity ${availableQuantity}`);
    }
    for (const product of products) {
      const { lines } = await api.put(`/cart/items/${product.id}`, {
        quantity,
      });
      if (lines.at(-1).availableQuantity === availableQuantity) {
        return product;
      }
      await api.delete(`/cart/items/${product.id}`);
    }
  }
}

async function fillCart(api) {
  await addProductToCart(api, { category: 'conditioner', quantity: 2 });
  await addProductToCart(api, { category: 'oil' });
}

async function createUnpaidOrder(api) {
  await fillCart(api);
  const { id: addressId } = await api.post('/addresses', LONDON_ADDRESS);
  const { totalMinor } = await api.get(`/checkout?addressId=${addressId}`);
  return api.post(
    '/orders',
    { addressId, expectedTotalMinor: totalMinor },
    { 'Idempotency-Key': randomUUID() }
  );
}

/** Pays on the processor's page, without the app. Resolves to the settled order. */
async function payOrder(api, order, cardNumber = APPROVED_CARD) {
  const { pageUrl } = await api.post(`/orders/${order.id}/payment`, {
    returnUrl: PREVIEW_URL,
  });
  await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({ card_number: cardNumber }),
    redirect: 'manual',
  });
  return api.post(`/orders/${order.id}/refresh`);
}

async function createPaidOrder(api) {
  return payOrder(api, await createUnpaidOrder(api));
}

function getPaymentSheet(page) {
  return page.frameLocator('iframe[title="Browser sheet"]');
}

async function submitCard(page, cardNumber) {
  const sheet = getPaymentSheet(page);
  await sheet.getByLabel('Card number').fill(cardNumber);
  await sheet.getByRole('button', { name: /^Pay/ }).click();
}

module.exports = {
  addProductToCart,
  APPROVED_CARD,
  createPaidOrder,
  createUnpaidOrder,
  DECLINED_CARD,
  fillCart,
  getPaymentSheet,
  LONDON_ADDRESS,
  payOrder,
  REYKJAVIK_ADDRESS,
  submitCard,
};
