export const PRODUCT = {
  id: 'product-1',
  name: 'Curl Cream',
  brand: 'Fernleaf',
  category: 'styler',
  image: null,
  packSizeMl: 250,
};

export const LONDON_ADDRESS = {
  id: 'address-gb',
  name: 'Amara Okafor',
  line1: '14 Larkspur Row',
  line2: null,
  city: 'London',
  region: null,
  postalCode: 'E8 3PB',
  country: 'GB',
  lines: ['14 Larkspur Row', 'London', 'E8 3PB', 'United Kingdom'],
};

export function createCart({ quantity = 2, line, ...values } = {}) {
  const totalMinor = quantity * 1200;
  return {
    lines: [
      {
        product: PRODUCT,
        quantity,
        availableQuantity: 10,
        priceMinor: 1200,
        totalMinor,
        stockProblem: null,
        ...line,
      },
    ],
    itemCount: quantity,
    subtotalMinor: totalMinor,
    currency: 'EUR',
    canCheckOut: !line?.stockProblem,
    unpaidOrderId: null,
    ...values,
  };
}

export const EMPTY_CART = createCart({
  quantity: 0,
  lines: [],
  canCheckOut: false,
});
export const SHORT_CART = createCart({
  quantity: 5,
  line: { availableQuantity: 3, stockProblem: 'Only 3 available' },
});

export function createQuote(values) {
  return {
    cart: createCart(),
    shipping: { priceMinor: 490, minDays: 2, maxDays: 4 },
    totalMinor: 2890,
    isPaymentAvailable: true,
    ...values,
  };
}

const STATUSES_BY_EVENT_TYPE = {
  placed: 'pending_payment',
  payment_succeeded: 'paid',
  payment_declined: 'failed',
  expired: 'failed',
  cancelled: 'cancelled',
  shipped: 'shipped',
  delivered: 'delivered',
};

/** An order that was placed and then went through `eventTypes`. */
export function createOrder(eventTypes = [], values = {}) {
  const createdAt = '2027-01-11T10:00:00Z';
  const events = ['placed', ...eventTypes].map(type => ({
    type,
    status: STATUSES_BY_EVENT_TYPE[type],
    createdAt,
  }));
  const { status } = events.at(-1);
  return {
    id: 'order-1',
    number: 'TW-10001',
    status,
    items: [
      {
        product: PRODUCT,
        name: PRODUCT.name,
        brand: PRODUCT.brand,
        quantity: 2,
        priceMinor: 1200,
        totalMinor: 2400,
      },
    ],
    subtotalMinor: 2400,
    shippingMinor: 490,
    totalMinor: 2890,
    currency: 'EUR',
    address: LONDON_ADDRESS,
    paymentRef: null,
    isPaymentProcessing: false,
    trackingNumber: null,
    events,
    refunds: [],
    canCancel: status === 'pending_payment' || status === 'paid',
    cancellableUntil: status === 'paid' ? '2027-01-11T11:00:00Z' : null,
    expiresAt: '2027-01-11T10:30:00Z',
    createdAt,
    ...values,
  };
}
