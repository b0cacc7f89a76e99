import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCancelOrder } from '../../hooks/useOrders';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/formatMoney';
import { Button, Dialog, showErrorToast, Text } from '../ui';

export function CancelOrderButton({ order }) {
  const cancelOrder = useCancelOrder(order.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence =
    order.status === 'paid'
      ? `We'll refund ${formatMoney(order.totalMinor, order.currency)} to your card.`
      : "We'll stop holding these items. They stay in your cart.";

  function confirmCancellation() {
    cancelOrder.mutate(undefined, {
      onError: showErrorToast,
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <View style={styles.container}>
      <Button
        variant='secondary'
        label='Cancel order'
        onPress={() => setIsConfirming(true)}
      />
      {order.cancellableUntil && (
        <Text variant='caption' align='center'>
          {`You can cancel until ${formatTime(order.cancellableUntil)}, unless it ships first.`}
        </Text>
      )}
      <Dialog
        isVisible={isConfirming}
        title='Cancel this order?'
        message={consequence}
        confirmLabel='Yes, cancel it'
        cancelLabel='Keep order'
        isDestructive
        isBusy={cancelOrder.isPending}
        onConfirm={confirmCancellation}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
