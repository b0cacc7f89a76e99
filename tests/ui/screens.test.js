import { onlineManager } from '@tanstack/react-query';
import {
  act,
  render,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import {
  QueryView,
  Screen,
  TabScreenProvider,
  Text,
} from '../../components/ui';
import { useHeaderScroll } from '../../hooks/useHeaderScroll';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderWithInsets(element) {
  render(
    <SafeAreaInsetsContext.Provider value={INSETS}>
      {element}
    </SafeAreaInsetsContext.Provider>
  );
}

function renderQuery(query) {
  render(<QueryView query={query}>{data => <Text>{data}</Text>}</QueryView>);
}

function getHeaderStateAfterScrolling(offsets) {
  const { result } = renderHook(useHeaderScroll);
  for (const y of offsets) {
    act(() =>
      result.current.handleScroll({ nativeEvent: { contentOffset: { y } } })
    );
  }
  return result.current.isHeaderHidden ? 'hidden' : 'visible';
}

describe('Screen', () => {
  test('keeps content clear of the tab bar and the home indicator', () => {
    renderWithInsets(
      <TabScreenProvider>
        <Screen title='Home' />
      </TabScreenProvider>
    );

    const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;

    expect(contentContainerStyle).toContainEqual(
      expect.objectContaining({ paddingBottom: INSETS.bottom + 62 + 16 })
    );
  });

  test('has no back button on a tab', () => {
    renderWithInsets(
      <TabScreenProvider>
        <Screen title='Home' />
      </TabScreenProvider>
    );

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('shows the offline banner while the connection is lost', () => {
    renderWithInsets(<Screen title='Home' />);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });

  test.each([
    [[40], 'visible'],
    [[200], 'hidden'],
    [[200, 195], 'hidden'],
    [[200, 185], 'visible'],
  ])(
    'after scrolling through %j its header is %s',
    (offsets, expectedState) => {
      expect(getHeaderStateAfterScrolling(offsets)).toBe(expectedState);
    }
  );
});

describe('QueryView', () => {
  test('shows a skeleton while loading', () => {
    renderQuery({ isFetching: true });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('keeps cached data through a failed refetch', () => {
    renderQuery({ data: 'Cached', isError: true });

    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test('explains a query that waits for the network', () => {
    renderQuery({ isPaused: true });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('offers Retry after a failure', async () => {
    const refetch = jest.fn();
    renderQuery({ isError: true, error: new Error('Too slow.'), refetch });

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});
