import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useAddPrivateProduct } from '../../hooks/useShelf';
import { toIsoDate } from '../../utils/dates';
import { applyFieldErrors } from '../../utils/formErrors';
import {
  getCategoryLabel,
  PRODUCT_CATEGORIES,
} from '../../utils/productCategories';
import { FormSheet } from '../forms/FormSheet';
import { Chip, ChipRow, FieldError, FormTextField, Text } from '../ui';
import { OpenedAtField, PackSizeField, parsePackSize } from './ShelfFields';

export function SaveLabelSheet({ labelText, barcode, onSaved, onClose }) {
  const addProduct = useAddPrivateProduct();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      name: '',
      brand: '',
      category: null,
      packSizeMl: '',
      openedAt: toIsoDate(new Date()),
    },
  });

  function saveProduct(values) {
    const packSizeMl = parsePackSize(values.packSizeMl);
    addProduct.mutate(
      { ...values, packSizeMl, labelText, barcode: barcode || null },
      {
        onSuccess: onSaved,
        onError: error => applyFieldErrors(error, setError),
      }
    );
  }

  return (
    <FormSheet
      title='Save to your shelf'
      submitLabel='Save product'
      isDirty={formState.isDirty}
      isBusy={addProduct.isPending}
      error={addProduct.error}
      onSubmit={handleSubmit(saveProduct)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name='name'
        label='Product name'
        hint='Only you can see this product.'
        autoCapitalize='words'
        rules={{ validate: name => Boolean(name.trim()) || 'Enter its name.' }}
      />
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name='brand'
        label='Brand'
        isOptional
        autoCapitalize='words'
      />
      <PackSizeField control={control} />
      <OpenedAtField control={control} />
    </FormSheet>
  );
}

function CategoryField({ control }) {
  const { field, fieldState } = useController({
    control,
    name: 'category',
    rules: { required: 'Choose what kind of product it is.' },
  });

  return (
    <View>
      <Text variant='label'>Category</Text>
      <ChipRow isWrapped>
        {PRODUCT_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={getCategoryLabel(category)}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
