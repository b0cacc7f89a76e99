import { router } from 'expo-router';
import { useState } from 'react';

import {
  getPaymentPath,
  usePayOrder,
  usePlaceOrder,
} from '../../hooks/useOrders';
import { formatMoney } from '../../utils/formatMoney';
import { Button, Dialog, showErrorToast } from '../ui';

/** Places the order for the total on its label, then opens the payment sheet. */
export function PayButton({ addressId, totalMinor, currency, disabled }) {
  const placeOrder = usePlaceOrder();
  const payOrder = usePayOrder();
  const [totalChange, setTotalChange] = useState(null);

  function submitOrder(expectedTotalMinor) {
    setTotalChange(null);
    placeOrder.mutate(
      { addressId, expectedTotalMinor },
      {
        onSuccess: order => {
          payOrder.mutate(order.id);
          router.replace(getPaymentPath(order.id));
        },
        onError: error =>
          error.code === 'total_changed'
            ? setTotalChange({
                oldMinor: expectedTotalMinor,
                newMinor: error.details.totalMinor,
              })
            : showErrorToast(error),
      }
    );
  }

  return (
    <>
      <Button
        label={
          totalMinor === null
            ? 'Pay'
            : `Pay ${formatMoney(totalMinor, currency)}`
        }
        icon='lock-closed-outline'
        disabled={disabled}
        isBusy={placeOrder.isPending || placeOrder.isSuccess}
        onPress={() => submitOrder(totalMinor)}
      />
      {totalChange && (
        <Dialog
          isVisible
          title='The total has changed'
          message={`It was ${formatMoney(totalChange.oldMinor, currency)} and is now ${formatMoney(totalChange.newMinor, currency)}. You haven't been charged.`}
          confirmLabel={`Confirm ${formatMoney(totalChange.newMinor, currency)}`}
          cancelLabel='Review order'
          onConfirm={() => submitOrder(totalChange.newMinor)}
          onCancel={() => setTotalChange(null)}
        />
      )}
    </>
  );
}
