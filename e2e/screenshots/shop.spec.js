const { captureScreen } = require('../support/captureScreen');
const shop = require('../support/shop');

const TEST_SHOPPER_EMAIL = 'shopper@tresswise.test';
const LONG_PRODUCT_NAME =
  'Intensive Overnight Moisture Replenishing Conditioner for Very Dry, Colour-Treated Curls and Coils';
const LONG_ADDRESS = {
  name: 'María de los Ángeles Fernández-Villaverde y Castellanos',
  line1: 'Avenida de Nuestra Señora de los Remedios del Monte 1284',
  line2: 'Urbanización Los Almendros, portal 7, escalera izquierda, 3.º B',
  city: 'San Sebastián de los Reyes',
  region: 'Madrid',
  postalCode: '28701',
  country: 'ES',
};

const pressButton = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first().click();
const createGuestState = path => ({
  isGuest: true,
  path,
  readyText: 'Sign in',
});

function createPath(path, ...steps) {
  return async ({ api }) => {
    for (const step of steps) await step(api);
    return path;
  };
}

const addAddress = address => api => api.post('/addresses', address);
const addShortLine = api =>
  shop.addProductToCart(api, { quantity: 5, availableQuantity: 3 });
const createDeclinedOrder = async api =>
  shop.payOrder(api, await shop.createUnpaidOrder(api), shop.DECLINED_CARD);

async function createCancelledOrder(api) {
  const order = await shop.createPaidOrder(api);
  return api.post(`/orders/${order.id}/cancel`);
}

function createOrderPath(createOrder, suffix = '') {
  return async ({ api }) => `/orders/${(await createOrder(api)).id}${suffix}`;
}

function createSeededOrderState(status) {
  const findOrder = async api =>
    (await api.get('/orders')).items.findLast(order => order.status === status);
  return { email: TEST_SHOPPER_EMAIL, path: createOrderPath(findOrder) };
}

captureScreen('cart', {
  path: createPath('/cart', shop.fillCart),
  readyText: 'Subtotal',
  endpoint: 'GET /cart',
  states: {
    guest: createGuestState('/cart'),
    empty: { path: '/cart', readyText: 'Your cart is empty' },
    'short-stock': {
      path: createPath('/cart', addShortLine),
      readyText: 'Only 3 available',
    },
    'unpaid-order': { path: createPath('/cart', shop.createUnpaidOrder) },
    'long-text': {
      replies: {
        'GET /cart': cart => ({
          ...cart,
          lines: cart.lines.map(line => ({
            ...line,
            product: { ...line.product, name: LONG_PRODUCT_NAME },
          })),
        }),
      },
    },
  },
});

captureScreen('checkout', {
  path: createPath('/checkout', shop.fillCart, addAddress(shop.LONDON_ADDRESS)),
  readyText: 'Your order',
  endpoint: 'GET /checkout',
  states: {
    bottom: { isScrolledToEnd: true },
    'no-address': { path: createPath('/checkout', shop.fillCart) },
    'no-shipping': {
      path: createPath(
        '/checkout',
        shop.fillCart,
        addAddress(LONG_ADDRESS),
        addAddress(shop.REYKJAVIK_ADDRESS)
      ),
    },
    unavailable: {
      readyText: 'Checkout is unavailable',
      replies: {
        'GET /checkout': quote => ({ ...quote, isPaymentAvailable: false }),
      },
    },
    'total-changed': {
      act: async ({ page, api }) => {
        await shop.addProductToCart(api, { category: 'mask' });
        await pressButton(page, /^Pay/);
        await page.getByText('The total has changed').waitFor();
      },
    },
    'payment-sheet': {
      act: async ({ page }) => {
        await pressButton(page, /^Pay/);
        await shop.getPaymentSheet(page).getByText('Test cards').waitFor();
      },
    },
  },
});

captureScreen('payment', {
  path: createOrderPath(shop.createPaidOrder, '/payment'),
  readyText: 'Thank you',
  states: {
    unpaid: {
      path: createOrderPath(shop.createUnpaidOrder, '/payment'),
      readyText: 'No payment yet',
    },
    processing: {
      path: createOrderPath(shop.createUnpaidOrder, '/payment'),
      readyText: 'Waiting for your bank',
      replies: {
        'GET /orders/:orderId': order => ({
          ...order,
          isPaymentProcessing: true,
        }),
        'POST /orders/:orderId/refresh': order => ({
          ...order,
          isPaymentProcessing: true,
        }),
      },
    },
    declined: {
      path: createOrderPath(createDeclinedOrder, '/payment'),
      readyText: 'Payment declined',
    },
  },
});

captureScreen('orders', {
  email: TEST_SHOPPER_EMAIL,
  path: '/orders',
  readyText: 'Delivered',
  endpoint: 'GET /orders',
  states: {
    guest: createGuestState('/orders'),
    empty: { email: undefined, readyText: 'No orders yet' },
    unsuccessful: {
      email: undefined,
      path: createPath(
        '/orders',
        createDeclinedOrder,
        createCancelledOrder,
        shop.createUnpaidOrder
      ),
      readyText: 'Awaiting payment',
    },
  },
});

captureScreen('order', {
  path: createOrderPath(shop.createPaidOrder),
  readyText: 'Order placed',
  endpoint: 'GET /orders/:orderId',
  states: {
    bottom: { isScrolledToEnd: true },
    unpaid: { path: createOrderPath(shop.createUnpaidOrder) },
    shipped: createSeededOrderState('shipped'),
    delivered: createSeededOrderState('delivered'),
    declined: { path: createOrderPath(createDeclinedOrder) },
    refunded: {
      path: createOrderPath(createCancelledOrder),
      readyText: /refunded$/,
    },
    'cancel-dialog': { act: ({ page }) => pressButton(page, 'Cancel order') },
  },
});

captureScreen('addresses', {
  path: createPath(
    '/addresses',
    addAddress(LONG_ADDRESS),
    addAddress(shop.LONDON_ADDRESS)
  ),
  readyText: 'Amara Okafor',
  endpoint: 'GET /addresses',
  states: {
    guest: createGuestState('/addresses'),
    empty: { path: '/addresses', readyText: 'No addresses yet' },
    'delete-dialog': { act: ({ page }) => pressButton(page, /^Delete/) },
  },
});

captureScreen('address-form', {
  path: '/addresses/new',
  readyText: 'Full name',
  endpoint: 'GET /countries',
  states: {
    'country-picker': { act: ({ page }) => pressButton(page, 'Country') },
    edit: {
      path: async ({ api }) =>
        `/addresses/${(await api.post('/addresses', LONG_ADDRESS)).id}`,
      readyText: 'Province',
    },
    invalid: {
      path: createPath('/addresses/new', addAddress(shop.LONDON_ADDRESS)),
      readyText: 'Postcode',
      act: ({ page }) => pressButton(page, 'Save address'),
    },
  },
});
