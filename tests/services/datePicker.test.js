import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../../services/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_ANDROID = Platform.OS === 'android';

function renderPicker() {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(<DatePicker value='2027-01-11' {...handlers} />);
  const pickerProps = IS_ANDROID
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
  return { ...handlers, pickerProps };
}

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test('the picker starts on the local calendar day', () => {
  expect(renderPicker().pickerProps.value).toEqual(new Date(2027, 0, 11));
});

test('a change reports the local calendar day', () => {
  const { onChange, pickerProps } = renderPicker();

  pickerProps.onValueChange({}, new Date(2027, 0, 5, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});

test("a change closes Android's dialog but not the iOS calendar", () => {
  const { onDismiss, pickerProps } = renderPicker();

  pickerProps.onValueChange({}, new Date(2027, 0, 5));

  expect(onDismiss).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test("a render does not reopen Android's dialog", () => {
  renderPicker();

  screen.rerender(<DatePicker value='2027-01-11' onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});
