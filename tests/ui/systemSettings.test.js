import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Modal, StyleSheet } from 'react-native';

import { ChoiceGroup, Dialog, Text } from '../../components/ui';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { themes } from '../../theme';

test.each([
  [1, 'row'],
  [2, 'column'],
])('at font scale %s, choice tiles form a %s', (fontScale, direction) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(
    <ChoiceGroup label='Treated' options={[{ value: true, label: 'Yes' }]} />
  );

  const { flexDirection = 'column' } = StyleSheet.flatten(
    screen.getByLabelText('Treated').props.style
  );

  expect(flexDirection).toBe(direction);
});

test('with reduced motion a dialog appears without animation', async () => {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValueOnce(true);

  render(<Dialog isVisible title='Delete?' confirmLabel='Delete' />);
  await act(async () => {});

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

test("Android's back button cancels a dialog", () => {
  const onCancel = jest.fn();
  render(
    <Dialog
      isVisible
      title='Delete?'
      confirmLabel='Delete'
      onCancel={onCancel}
    />
  );

  screen.UNSAFE_getByType(Modal).props.onRequestClose();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('text takes its color from the dark theme', () => {
  render(
    <ThemeProvider scheme='dark'>
      <Text variant='title'>Hello</Text>
    </ThemeProvider>
  );

  expect(screen.getByText('Hello')).toHaveStyle({
    color: themes.dark.colors.contentPrimary,
  });
});
