import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePaymentAttempt, usePayOrder } from '../../hooks/useOrders';
import { formatTime } from '../../utils/dates';

import { playWarningHaptic } from '../../utils/haptics';
import { getClosingEvent } from '../orders/orderStatus';
import { Button, EmptyState } from '../ui';
import { OutcomeDisc } from './OutcomeDisc';

/** Leaves checkout behind, so that going back does not return to it. */
export function showOrder(orderId) {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.push(`/orders/${orderId}`);
}

function ViewOrderButton({ order }) {
  return (
    <Button
      variant='tertiary'
      label='View order'
      onPress={() => showOrder(order.id)}
    />
  );
}

export function OrderClosed({ order }) {
  const { title, explanation } = getClosingEvent(order);

  useEffect(() => {
    playWarningHaptic();
  }, []);

  return (
    <EmptyState
      illustration={<OutcomeDisc outcome='failure' icon='close' />}
      title={title}
      message={explanation}
      actionLabel='Back to cart'
      onActionPress={() => router.dismissTo('/cart')}
    >
      <ViewOrderButton order={order} />
    </EmptyState>
  );
}

export function OrderUnpaid({ order }) {
  const payOrder = usePayOrder();
  const attempt = usePaymentAttempt(order.id);

  if (order.isPaymentProcessing) {
    return (
      <EmptyState
        illustration={<OutcomeDisc outcome='waiting' />}
        title='Waiting for your bank'
        message="There's no need to pay again. Your order updates as soon as the bank answers."
      >
        <ViewOrderButton order={order} />
      </EmptyState>
    );
  }
  if (attempt?.status === 'pending') {
    return (
      <EmptyState
        illustration={<OutcomeDisc outcome='waiting' />}
        title='Waiting for your payment'
        message='Your card details go straight to our payment provider.'
      />
    );
  }
  return (
    <EmptyState
      illustration={<OutcomeDisc outcome='waiting' icon='card-outline' />}
      title={attempt?.error ? "Payment didn't open" : 'No payment yet'}
      message={
        attempt?.error?.message ??
        `We're holding your items until ${formatTime(order.expiresAt)}. If you've just paid, this page will update shortly.`
      }
      actionLabel='Continue to payment'
      onActionPress={() => payOrder.mutate(order.id)}
    >
      <ViewOrderButton order={order} />
    </EmptyState>
  );
}
