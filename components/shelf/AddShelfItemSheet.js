import { useForm } from 'react-hook-form';

import { useAddShelfItem } from '../../hooks/useShelf';
import { toIsoDate } from '../../utils/dates';
import { applyFieldErrors } from '../../utils/formErrors';
import { FormSheet } from '../forms/FormSheet';
import { ProductRow } from '../products/ProductRow';
import { showToast, Text } from '../ui';
import { OpenedAtField } from './ShelfFields';

export function AddShelfItemSheet({ product, onClose }) {
  const addItem = useAddShelfItem();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { openedAt: toIsoDate(new Date()) },
  });

  function saveItem({ openedAt }) {
    addItem.mutate(
      { productId: product.id, openedAt },
      {
        onSuccess: () => {
          onClose();
          showToast('Added to your shelf');
        },
        onError: error => applyFieldErrors(error, setError),
      }
    );
  }

  return (
    <FormSheet
      title='Add to your shelf'
      submitLabel='Add to shelf'
      isBusy={addItem.isPending}
      error={addItem.error}
      onSubmit={handleSubmit(saveItem)}
      onClose={onClose}
    >
      <ProductRow product={product} onPress={null} />
      <OpenedAtField control={control} />
      <Text variant='caption'>
        From the day you opened it, we estimate when it will run out. A rough
        date is fine.
      </Text>
    </FormSheet>
  );
}
