export const STATUS_BADGES = {
  pending_payment: { label: 'Awaiting payment', tone: 'caution' },
  paid: { label: 'Paid', tone: 'accent' },
  shipped: { label: 'Shipped', tone: 'information' },
  delivered: { label: 'Delivered', tone: 'positive' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'critical' },
};

const EVENT_TEXTS = {
  placed: { title: 'Order placed' },
  payment_succeeded: { title: 'Payment received' },
  shipped: { title: 'On its way' },
  delivered: { title: 'Arrived' },
  payment_declined: {
    title: 'Payment declined',
    explanation:
      'Your bank declined the payment. We kept your cart, so you can try another card.',
  },
  payment_mismatched: {
    title: 'Payment not accepted',
    explanation:
      "The amount didn't match your order, so it is being refunded. We kept your cart.",
  },
  expired: {
    title: 'Time to pay ran out',
    explanation: "We didn't receive a payment in time. We kept your cart.",
  },
  cancelled: {
    title: 'Order cancelled',
    explanation: 'You cancelled this order.',
  },
  replaced: {
    title: 'Order replaced',
    explanation: 'You checked out again before paying for this order.',
  },
};

const DELIVERY_STEP_TITLES = [
  'Order placed',
  'Payment',
  'Dispatch',
  'Delivery',
];

export function isOrderClosed({ status }) {
  return status === 'cancelled' || status === 'failed';
}

export function getClosingEvent(order) {
  return EVENT_TEXTS[order.events.at(-1).type];
}

/** The order's events, followed by the steps that are still to come. */
export function buildTimeline(order) {
  const pastSteps = order.events.map(event => ({
    ...EVENT_TEXTS[event.type],
    time: event.createdAt,
    state: isOrderClosed(event) ? 'closed' : 'completed',
  }));
  if (isOrderClosed(order)) {
    return pastSteps;
  }
  const futureSteps = DELIVERY_STEP_TITLES.slice(pastSteps.length).map(
    (title, index) => ({
      title,
      state: index === 0 ? 'current' : 'upcoming',
    })
  );
  return [...pastSteps, ...futureSteps];
}
