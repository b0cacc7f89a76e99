import { useState } from 'react';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { formatDate } from '../../utils/dates';
import { SelectField } from './SelectField';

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
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <SelectField
      label={label}
      valueText={value ? formatDate(value) : undefined}
      placeholder='Choose a date'
      icon='calendar-outline'
      error={error}
      isExpanded={isPickerOpen}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
    >
      {isPickerOpen && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </SelectField>
  );
}
