import { useState } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { FieldError, Icon, Text, Touchable } from '../ui';

/** A field that opens the device's date picker. Dates are YYYY-MM-DD. */
export function DateField({
  label,
  value,
  minimumDate,
  maximumDate,
  error,
  onChange,
}) {
  const { DatePicker } = useDeviceServices();
  const styles = useStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value) : 'Choose a date';

  function handleChange(isoDate) {
    setIsPickerOpen(false);
    onChange(isoDate);
  }

  return (
    <View style={styles.field}>
      <Text variant='label'>{label}</Text>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={[styles.control, error && styles.invalid]}
      >
        <Text
          color={value ? 'contentPrimary' : 'contentTertiary'}
          style={styles.value}
        >
          {valueText}
        </Text>
        <Icon name='calendar-outline' size={20} color='contentAccent' />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={handleChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.inline },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.statusCritical },
  value: { flex: 1 },
});
