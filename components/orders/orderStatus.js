export const STATUS_BADGES = {
  pending_payment: { label: 'Awaiting payment', tone: 'caution' },
  paid: { label: 'Paid', tone: 'information' },
  shipped: { label: 'Shipped', tone: 'information', icon: 'cube-outline' },
  delivered: { label: 'Delivered', tone: 'positive', icon: 'checkmark' },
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

// `hint` is shown on the next step only.
const STEPS_AFTER_PLACING = [
  { title: 'Payment', hint: "We haven't received it yet." },
  { title: 'Dispatch', hint: "We're getting your order ready." },
  { title: 'Delivery', hint: 'Your parcel is with the carrier.' },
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
  const futureSteps = STEPS_AFTER_PLACING.slice(pastSteps.length - 1).map(
    (step, index) => ({ ...step, state: index === 0 ? 'current' : 'upcoming' })
  );
  return [...pastSteps, ...futureSteps];
}
