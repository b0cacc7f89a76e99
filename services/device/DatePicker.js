import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { parseIsoDate, toIsoDate } from '../../utils/dates';

function createPickerProps({ value, minimumDate, maximumDate, onChange }) {
  return {
    mode: 'date',
    value: value ? parseIsoDate(value) : new Date(),
    minimumDate: minimumDate ? parseIsoDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseIsoDate(maximumDate) : undefined,
    onValueChange: (_event, date) => onChange(toIsoDate(date)),
  };
}

/** Stays open after a change, since turning the month wheel also makes one. */
function InlineCalendar(props) {
  const { colors, isDark } = useTheme();

  return (
    <DateTimePicker
      {...createPickerProps(props)}
      display='inline'
      accentColor={colors.contentAccent}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

/** The library's component would reset the dialog's selection on each render. */
function CalendarDialog({ onChange, onDismiss, ...dates }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createPickerProps({
        ...dates,
        onChange: isoDate => {
          onDismiss();
          onChange(isoDate);
        },
      }),
      onDismiss,
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** Dates are YYYY-MM-DD. `onDismiss` runs when the picker has closed itself. */
export const DatePicker = Platform.select({
  ios: InlineCalendar,
  default: CalendarDialog,
});
