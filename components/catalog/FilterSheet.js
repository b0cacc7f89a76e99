import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { spacing } from '../../theme';
import { formatPriceInput, parsePriceInput } from '../../utils/priceInput';
import { Button, FormTextField, Sheet, SwitchRow } from '../ui';
import { MinimumMatchField } from './MinimumMatchField';

function convertToFormValues(filters, currency) {
  return {
    minMatch: filters.minMatch ?? 0,
    journeyApproved: filters.journeyApproved ?? false,
    minPrice: currency ? formatPriceInput(filters.minPriceMinor, currency) : '',
    maxPrice: currency ? formatPriceInput(filters.maxPriceMinor, currency) : '',
  };
}

function convertToFilters(values, currency) {
  return {
    minMatch: values.minMatch || undefined,
    journeyApproved: values.journeyApproved || undefined,
    minPriceMinor: parsePriceInput(values.minPrice, currency),
    maxPriceMinor: parsePriceInput(values.maxPrice, currency),
  };
}

/** `currency` is undefined until the catalog has loaded, which hides the prices. */
export function FilterSheet({
  isVisible,
  filters,
  currency,
  onApply,
  onClose,
}) {
  const isLargeText = useLargeText();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: convertToFormValues(filters, currency),
  });

  useEffect(() => {
    if (isVisible) reset(convertToFormValues(filters, currency));
  }, [currency, filters, isVisible, reset]);

  const isPrice = text =>
    !Number.isNaN(parsePriceInput(text, currency)) ||
    'Enter a price, such as 15.';
  const isAboveMinimum = (text, { minPrice }) =>
    !(parsePriceInput(text, currency) < parsePriceInput(minPrice, currency)) ||
    'Must be at least the lowest price.';

  return (
    <Sheet
      isVisible={isVisible}
      title='Filters'
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button
            label='Reset'
            variant='secondary'
            onPress={() => onApply({})}
          />
          <Button
            label='Show products'
            onPress={handleSubmit(values =>
              onApply(convertToFilters(values, currency))
            )}
            style={styles.fill}
          />
        </View>
      }
    >
      <Controller
        control={control}
        name='minMatch'
        render={({ field }) => (
          <MinimumMatchField value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name='journeyApproved'
        render={({ field }) => (
          <SwitchRow
            icon='leaf-outline'
            title='Journey-approved only'
            subtitle="Nothing from the Journey's avoid list"
            value={field.value}
            onValueChange={field.onChange}
            style={styles.switchRow}
          />
        )}
      />
      {currency && (
        <View style={isLargeText ? styles.column : styles.row}>
          <FormTextField
            control={control}
            name='minPrice'
            label={`From (${currency})`}
            placeholder='Any price'
            inputMode='decimal'
            rules={{ validate: { isPrice } }}
            style={!isLargeText && styles.fill}
          />
          <FormTextField
            control={control}
            name='maxPrice'
            label={`Up to (${currency})`}
            placeholder='Any price'
            inputMode='decimal'
            rules={{ validate: { isPrice, isAboveMinimum } }}
            style={!isLargeText && styles.fill}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
  fill: { flex: 1 },
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
});
