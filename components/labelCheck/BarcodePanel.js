import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useBarcodeLookup } from '../../hooks/useProducts';
import { playSuccessHaptic } from '../../utils/haptics';
import { Button, FormTextField, Notice } from '../ui';
import { BarcodeCamera } from './BarcodeCamera';

const BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/;

const removeSeparators = text => text.replace(/[\s-]/g, '');

const BARCODE_RULES = {
  validate: text =>
    BARCODE_PATTERN.test(removeSeparators(text)) ||
    'Enter all 8, 12 or 13 digits under the bars.',
};

export function BarcodePanel({ onUnknownBarcode }) {
  const lookup = useBarcodeLookup();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { barcode: '' },
  });

  function lookUpBarcode(barcode) {
    Keyboard.dismiss();
    lookup.mutate(barcode, {
      onSuccess: product => {
        playSuccessHaptic();
        router.push(`/products/${product.id}`);
      },
      onError: error => {
        if (error.code === 'unknown_barcode') onUnknownBarcode(barcode);
      },
    });
  }

  function handleScan(barcode) {
    setValue('barcode', barcode, { shouldValidate: true });
    lookUpBarcode(barcode);
  }

  const submitTypedBarcode = handleSubmit(({ barcode }) =>
    lookUpBarcode(removeSeparators(barcode))
  );

  return (
    <>
      <BarcodeCamera onScan={handleScan} />
      {lookup.isError && (
        <Notice tone='critical' message={lookup.error.message} />
      )}
      <FormTextField
        control={control}
        name='barcode'
        rules={BARCODE_RULES}
        label='Or type the barcode number'
        placeholder='The digits under the bars'
        inputMode='numeric'
        enterKeyHint='search'
        onSubmitEditing={submitTypedBarcode}
      />
      <Button
        label='Find product'
        isBusy={lookup.isPending}
        onPress={submitTypedBarcode}
      />
    </>
  );
}
