import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError, Notice, SwitchRow } from '../../components/ui';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

test.each([
  ['a field error', <FieldError key='error' message='Try again.' />],
  [
    'a critical notice',
    <Notice key='notice' tone='critical' message='Try again.' />,
  ],
])('%s is announced on iOS, and is a live region on Android', (_, element) => {
  render(element);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.select({ ios: ['Try again.'], android: [] })
  );
  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
});

test('a neutral notice is not announced', () => {
  render(<Notice message='For your information.' />);

  expect(announce).not.toHaveBeenCalled();
});

test('the native switch gets the title of its row as its label', () => {
  render(<SwitchRow title='Coconut' value />);

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Coconut'
  );
});
