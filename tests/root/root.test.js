import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';

import { DateField } from '../../components/forms/DateField';
import { MediaImage } from '../../components/media/MediaImage';
import { useApi } from '../../contexts/AuthContext';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSocketEvents } from '../../hooks/useSocketEvents';
import { DESTINATION_ROUTES, pressButton } from '../signIn/support';
import { replyWithError } from '../support/mockApi';
import { openSockets } from '../support/mockSocket';
import {
  advanceTime,
  emitSocketEvent,
  renderApp,
  TEST_ACCOUNT,
} from '../support/renderApp';

function renderScreen(Component, options) {
  return renderApp('/subject', {
    routes: { ...DESTINATION_ROUTES, subject: Component },
    ...options,
  });
}

test('a crash shows a screen from which the app restarts', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { user } = await renderScreen(() => {
    throw new Error('Render failed');
  });

  await pressButton(user, 'Start again');

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
  logError.mockRestore();
});

test('a tab that crashed is rendered anew after the restart', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderHome = jest.fn(() => {
    throw new Error('Render failed');
  });
  const { user } = await renderApp('/home', {
    routes: { ...DESTINATION_ROUTES, '(tabs)/home': () => renderHome() },
  });
  renderHome.mockReturnValue(<Text>Recovered</Text>);

  await pressButton(user, 'Start again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  logError.mockRestore();
});

test('an unknown link offers a way into the app', async () => {
  const { user } = await renderApp('/no-such-page', {
    routes: DESTINATION_ROUTES,
  });

  await pressButton(user, 'Go to Tresswise');

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});

test("a different time zone is replaced by the device's", async () => {
  const { api } = await renderScreen(() => null, {
    account: { timeZone: 'Antarctica/Troll' },
  });

  await advanceTime(1000);

  expect(api.getRequests('PATCH /me').map(request => request.body)).toEqual([
    { timeZone: TEST_ACCOUNT.timeZone },
  ]);
});

test('a stale query is refetched when its screen regains focus', async () => {
  function ScoreScreen() {
    const api = useApi();
    const query = useQuery({
      queryKey: ['score'],
      queryFn: () => api.get('/score'),
    });
    useRefetchOnFocus(query);
    return <Text>{query.data}</Text>;
  }
  const { api } = await renderScreen(ScoreScreen, {
    replies: { 'GET /score': '70%' },
  });
  await screen.findByText('70%');
  await act(async () => router.push('/scan'));
  api.setReplies({ 'GET /score': '85%' });
  await advanceTime(31_000);

  await act(async () => router.back());

  expect(await screen.findByText('85%')).toBeOnTheScreen();
});

test('a media image is cached by its ID', async () => {
  await renderScreen(() => (
    <MediaImage image={{ id: 'media-1', signedUrl: '/media/1.jpg?s=abc' }} />
  ));

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: 'https://api.test/media/1.jpg?s=abc',
    cacheKey: 'media-1',
  });
});

test('a date field shows the picked date', async () => {
  function DateScreen() {
    const [value, setValue] = useState(null);
    return <DateField label='Opened' value={value} onChange={setValue} />;
  }
  const { user } = await renderScreen(DateScreen);

  await pressButton(user, 'Opened: Choose a date');
  await act(async () =>
    screen.getByLabelText('Date picker').props.onChangeText('2027-01-05')
  );

  expect(screen.getByText('5 Jan 2027')).toBeOnTheScreen();
});

describe('live events', () => {
  function EventScreen() {
    const [status, setStatus] = useState('paid');
    useSocketEvents({ status_changed: setStatus });
    return <Text>{status}</Text>;
  }

  test('reach their handler', async () => {
    await renderScreen(EventScreen);

    await emitSocketEvent('status_changed', 'shipped');

    expect(screen.getByText('shipped')).toBeOnTheScreen();
  });

  test('open no connection for a guest', async () => {
    await renderScreen(EventScreen, { isGuest: true });

    expect(openSockets.size).toBe(0);
  });

  test('reconnect with a refreshed token after a refusal', async () => {
    const { api } = await renderScreen(EventScreen);
    const [socket] = openSockets;
    api.setReplies({
      'GET /me': ({ token }) =>
        token === 'access-2'
          ? TEST_ACCOUNT
          : replyWithError(401, 'token_expired'),
      'POST /auth/refresh': {
        accessToken: 'access-2',
        refreshToken: 'refresh-2',
      },
    });

    socket.active = false;
    await emitSocketEvent('connect_error');
    await advanceTime(5000);

    const sendAuth = jest.fn();
    socket.options.auth(sendAuth);
    expect(socket.connect).toHaveBeenCalled();
    expect(sendAuth).toHaveBeenCalledWith({ token: 'access-2' });
  });
});
