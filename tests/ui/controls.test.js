import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import {
  Button,
  Chip,
  ChoiceGroup,
  Dialog,
  FormTextField,
  HeaderButton,
  IconButton,
  SearchField,
  Stepper,
} from '../../components/ui';

const user = userEvent.setup();

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label='Pay' isBusy onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Pay', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [
    'small button',
    <Button key='a' label='Go' size='small' />,
    { minHeight: 44 },
  ],
  ['chip', <Chip key='b' label='Go' />, { minHeight: 44 }],
  ['icon button', <IconButton key='c' icon='add' label='Go' />, { height: 44 }],
  [
    'header button',
    <HeaderButton key='d' icon='add' label='Go' />,
    { height: 44 },
  ],
])('a %s is a 44-point target', (_, element, expectedStyle) => {
  render(element);

  expect(screen.getByRole('button', { name: 'Go' })).toHaveStyle(expectedStyle);
});

test('a stepper stops at its maximum', () => {
  render(<Stepper label='quantity' value={10} minimum={1} maximum={10} />);

  expect(
    screen.getByRole('button', { name: 'Increase quantity' })
  ).toBeDisabled();
});

test('a choice group announces a selected value that is false', () => {
  const options = [
    { value: true, label: 'Yes' },
    { value: false, label: 'No' },
  ];
  render(<ChoiceGroup options={options} value={false} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'No'
  );
});

test('the clear button empties a search field', async () => {
  const onChangeText = jest.fn();
  render(<SearchField value='shea' onChangeText={onChangeText} />);

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a form field shows the message of the rule that failed', async () => {
  function NameForm() {
    const { control, handleSubmit } = useForm();
    return (
      <>
        <FormTextField
          control={control}
          name='name'
          label='Name'
          rules={{ required: 'Enter your name.' }}
        />
        <Button label='Save' onPress={handleSubmit(() => {})} />
      </>
    );
  }
  render(<NameForm />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your name/);
});

test('a busy dialog cannot be cancelled', () => {
  render(<Dialog isVisible isBusy title='Delete?' confirmLabel='Delete' />);

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});
