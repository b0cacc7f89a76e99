import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FormSheet } from '../../components/forms/FormSheet';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

async function openDiscardDialog() {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext.Provider value={INSETS}>
      <FormSheet
        title='Check in'
        submitLabel='Save'
        isDirty
        onClose={onClose}
      />
    </SafeAreaInsetsContext.Provider>
  );
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  return { onClose };
}

describe('a dialog above a sheet', () => {
  test('shares the Modal of the sheet', async () => {
    await openDiscardDialog();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides the sheet from screen readers', async () => {
    await openDiscardDialog();

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test("is all that Android's back button closes", async () => {
    const { onClose } = await openDiscardDialog();

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
