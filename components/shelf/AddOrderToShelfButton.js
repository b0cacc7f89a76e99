import { useAddDelivery, useShelf } from '../../hooks/useShelf';
import { Button, showErrorToast, showToast } from '../ui';
import { ViewShelfButton } from './ViewShelfButton';

/** Puts the products of a delivered order on the shelf, unopened. */
export function AddOrderToShelfButton({ orderId }) {
  const { data: shelf } = useShelf();
  const addDelivery = useAddDelivery();

  function handlePress() {
    addDelivery.mutate(orderId, {
      onSuccess: () => showToast('Added to your shelf'),
      onError: showErrorToast,
    });
  }

  if (shelf?.items.some(item => item.orderId === orderId)) {
    return <ViewShelfButton />;
  }
  return (
    <Button
      label='Put these on my shelf'
      isBusy={addDelivery.isPending}
      onPress={handlePress}
    />
  );
}
