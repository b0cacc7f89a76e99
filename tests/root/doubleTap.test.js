import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Touchable } from '../../components/ui';
import { renderApp } from '../support/renderApp';

test('a double tap opens a screen once', async () => {
  await renderApp('/start', {
    routes: {
      start: () => (
        <Touchable testID='link' onPress={() => router.push('/privacy')} />
      ),
    },
  });
  const link = await screen.findByTestId('link');

  // Native touches still reach a screen that is hidden from the test's user.
  act(() => link.props.onClick({}));
  act(() => link.props.onClick({}));
  act(() => router.back());

  expect(screen).toHavePathname('/start');
});
