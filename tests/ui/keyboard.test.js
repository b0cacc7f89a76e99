import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { FormScreen, showToast } from '../../components/ui';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { sizes } from '../../theme';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const IS_IOS = Platform.OS === 'ios';

function createMeasuredView(top, height) {
  return { measureInWindow: callback => callback(0, top, 390, height) };
}

/** Shows the keyboard below a scroll view that spans 100 to 400 points. */
async function showKeyboardFor(input) {
  const scrollRef = createRef();
  render(<FormScrollView testID='form' scrollRef={scrollRef} />);
  scrollRef.current.getNativeScrollRef = () => createMeasuredView(100, 300);
  const scrollTo = (scrollRef.current.scrollTo = jest.fn());

  fireEvent(screen.getByTestId('form'), 'focus', {
    target: input,
    stopPropagation: () => {},
  });
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} })
  );
  return scrollTo;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, an input behind the keyboard is scrolled into view', async () => {
  const scrollTo = await showKeyboardFor(createMeasuredView(500, 52));

  expect(scrollTo.mock.calls).toEqual(IS_IOS ? [[{ y: 184 }]] : []);
});

test('a visible input stays where it is', async () => {
  const scrollTo = await showKeyboardFor(createMeasuredView(150, 52));

  expect(scrollTo).not.toHaveBeenCalled();
});

test('the action bar leaves no gap for the home bar above the keyboard', () => {
  render(
    <SafeAreaInsetsContext.Provider value={INSETS}>
      <FormScreen title='Form' />
    </SafeAreaInsetsContext.Provider>
  );

  const { props } = screen.UNSAFE_getByType(KeyboardAvoidingView);

  expect(INSETS.bottom + props.keyboardVerticalOffset).toBe(sizes.barInset);
});

test('on Android, a toast moves to the top while the keyboard is open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const show = jest.spyOn(Toast, 'show');

  showToast('New code sent');

  expect(show.mock.lastCall[0].position).toBe(IS_IOS ? 'bottom' : 'top');
});
