import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { parseIsoDate, toIsoDate } from '../../utils/dates';

/** An inline calendar on iOS and a dialog on Android. Dates are YYYY-MM-DD. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}) {
  const { colors, isDark } = useTheme();

  return (
    <DateTimePicker
      mode='date'
      display={Platform.select({ ios: 'inline', default: 'default' })}
      value={value ? parseIsoDate(value) : new Date()}
      minimumDate={minimumDate ? parseIsoDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseIsoDate(maximumDate) : undefined}
      accentColor={colors.contentAccent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(toIsoDate(date))}
      onDismiss={onDismiss}
    />
  );
}
