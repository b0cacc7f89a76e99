import { router } from 'expo-router';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useRemoveShelfItem, useUpdateShelfItem } from '../../hooks/useShelf';
import { toIsoDate } from '../../utils/dates';
import { applyFieldErrors } from '../../utils/formErrors';
import { SHELF_STATUS_OPTIONS } from '../../utils/shelfText';
import { FormSheet } from '../forms/FormSheet';
import { RemoveButton } from '../forms/RemoveButton';
import { ProductRow } from '../products/ProductRow';
import { Icon, SegmentedControl, showToast, Text } from '../ui';
import { RemainingAmountField } from './RemainingAmountField';
import {
  OpenedAtField,
  PackSizeField,
  parsePackSize,
  PastDateField,
} from './ShelfFields';

function buildChanges({ status, openedAt, ...values }) {
  const { usedUpAt, remainingPercent, packSizeMl } = values;
  if (status === 'disliked') return { status };

  const changes = { status, openedAt, packSizeMl: parsePackSize(packSizeMl) };
  if (status === 'used_up') return { ...changes, usedUpAt };
  return openedAt && remainingPercent
    ? { ...changes, remainingPercent }
    : changes;
}

/**
 * `initialValues` overrides the item's own. `onProductRemoved` runs if removing
 * the item deleted a private product.
 */
export function EditShelfItemSheet({
  item,
  initialValues,
  hasProductLink = false,
  onProductRemoved,
  onClose,
}) {
  const { product } = item;
  const updateItem = useUpdateShelfItem(item.id);
  const removeItem = useRemoveShelfItem(item.id);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      status: item.status,
      openedAt: item.openedAt,
      usedUpAt: item.usedUpAt ?? toIsoDate(new Date()),
      packSizeMl: String(item.packSizeMl ?? ''),
      remainingPercent: null,
      ...initialValues,
    },
  });
  const { field: status } = useController({ control, name: 'status' });
  const openedAt = useWatch({ control, name: 'openedAt' });
  const canOpenProduct = hasProductLink && !formState.isDirty;

  function saveItem(values) {
    updateItem.mutate(buildChanges(values), {
      onSuccess: () => {
        onClose();
        showToast('Shelf updated');
      },
      onError: error => applyFieldErrors(error, setError),
    });
  }

  function handleRemoved({ items }) {
    onClose();
    showToast('Removed from your shelf');
    const isOwned = items.some(each => each.product.id === product.id);
    if (product.isPrivate && !isOwned) onProductRemoved?.();
  }

  function openProduct() {
    onClose();
    router.push(`/products/${product.id}`);
  }

  return (
    <FormSheet
      title='On your shelf'
      submitLabel='Save'
      isDirty={formState.isDirty}
      isBusy={updateItem.isPending}
      error={updateItem.error}
      onSubmit={handleSubmit(saveItem)}
      onClose={onClose}
    >
      <ProductRow
        product={product}
        imageSize={52}
        onPress={canOpenProduct ? openProduct : null}
        trailing={
          canOpenProduct && (
            <Icon name='chevron-forward' size={17} color='contentTertiary' />
          )
        }
      />
      <SegmentedControl
        options={SHELF_STATUS_OPTIONS}
        value={status.value}
        onChange={status.onChange}
      />
      {status.value === 'in_use' && openedAt && (
        <RemainingAmountField control={control} item={item} />
      )}
      {status.value === 'in_use' && <OpenedAtField control={control} />}
      {status.value === 'used_up' && (
        <>
          <PastDateField control={control} name='openedAt' label='Opened on' />
          <PastDateField
            control={control}
            name='usedUpAt'
            label='Used up on'
            minimumDate={openedAt}
          />
        </>
      )}
      {status.value === 'disliked' ? (
        <Text variant='detail'>
          We will never recommend this product while it is marked as disliked.
        </Text>
      ) : (
        <PackSizeField control={control} />
      )}
      <RemoveButton
        label='Remove from shelf'
        title='Remove from your shelf?'
        message={
          product.isPrivate
            ? 'The label that you saved goes with its last pack.'
            : 'It will no longer count towards your estimates or recommendations.'
        }
        confirmLabel='Remove'
        mutation={removeItem}
        onRemoved={handleRemoved}
      />
    </FormSheet>
  );
}
