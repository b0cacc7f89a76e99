import { act, screen } from '@testing-library/react-native';
import { useQuery } from '@tanstack/react-query';
import { BackHandler, Text, TextInput } from 'react-native';

import { Button } from '../../components/ui';
import { useApi } from '../../contexts/AuthContext';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { replyOffline, replyWithError } from '../support/mockApi';
import { advanceTime, renderApp, TEST_CREDENTIALS } from '../support/renderApp';
import {
  createSignInReplies,
  DESTINATION_ROUTES,
  enterCode,
  pressButton,
  requestCode,
} from './support';

function InterruptedScreen() {
  const api = useApi();
  const requireSignIn = useRequireSignIn();
  const { data } = useQuery({
    queryKey: ['greeting'],
    queryFn: () => api.get('/greeting'),
  });
  return (
    <>
      <Text>{data}</Text>
      <TextInput aria-label='Draft' />
      <Button label='Save' onPress={() => requireSignIn(() => {})} />
    </>
  );
}

function renderSignIn(replies, url = '/sign-in') {
  return renderApp(url, {
    isGuest: true,
    routes: { ...DESTINATION_ROUTES, interrupted: InterruptedScreen },
    replies: {
      ...createSignInReplies(),
      'GET /greeting': ({ token }) => (token ? 'Hello, Amara' : 'Hello, guest'),
      ...replies,
    },
  });
}

describe('email', () => {
  test('a malformed address is refused without a request', async () => {
    const { api, user } = await renderSignIn();

    await requestCode(user, 'amara@');

    expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  test('case and surrounding spaces are ignored', async () => {
    const { api, user } = await renderSignIn();

    await requestCode(user, ' Amara@Example.com ');

    expect(await screen.findByText(/to amara@example.com/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')[0].body).toEqual({
      email: 'amara@example.com',
    });
  });

  test('a failed send shows its cause and keeps the address', async () => {
    const { user } = await renderSignIn({
      'POST /auth/code': replyWithError(429, 'rate_limited', 'Too many codes.'),
    });

    await requestCode(user, 'amara@example.com');

    expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('amara@example.com')).toBeOnTheScreen();
  });

  test('going back and resubmitting the address keeps the sent code valid', async () => {
    const { api, user } = await renderSignIn();
    await requestCode(user);

    await pressButton(user, 'Use a different email');
    await pressButton(user, 'Send code');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toHaveLength(1);
  });
});

describe('code', () => {
  test('the sixth digit signs in and stores the tokens', async () => {
    const { deviceServices, user } = await renderSignIn();

    await requestCode(user);
    await enterCode();

    expect(await screen.findByText('Home screen')).toBeOnTheScreen();
    expect(await deviceServices.tokenStore.load()).toEqual({
      ...TEST_CREDENTIALS,
      refreshKey: expect.any(String),
    });
  });

  test('a pasted code may contain spaces', async () => {
    const { api, user } = await renderSignIn();

    await requestCode(user);
    await enterCode(' 123 456');

    await screen.findByText('Home screen');
    expect(api.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
  });

  test('an incomplete code uses no attempt', async () => {
    const { api, user } = await renderSignIn();

    await requestCode(user);
    await enterCode('123');
    await pressButton(user, 'Sign in');

    expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/verify')).toEqual([]);
  });

  test.each([
    ['code_invalid', "That code isn't right."],
    ['code_expired', 'That code has expired.'],
    ['code_attempts_exceeded', 'Too many tries.'],
  ])('%s is shown and empties the field', async (code, message) => {
    const { user } = await renderSignIn({
      'POST /auth/verify': replyWithError(422, code, message),
    });

    await requestCode(user);
    await enterCode();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a network failure keeps the code for a retry', async () => {
    const { api, user } = await renderSignIn({
      'POST /auth/verify': replyOffline(),
    });
    await requestCode(user);
    await enterCode();
    await screen.findByText(/We couldn't connect/);

    api.setReplies(createSignInReplies());
    await pressButton(user, 'Sign in');

    expect(await screen.findByText('Home screen')).toBeOnTheScreen();
  });

  test('a new code can be requested after the countdown', async () => {
    const { api, user } = await renderSignIn();
    await requestCode(user);
    await screen.findByText('Send a new code in 0:30');

    await advanceTime(31_000);
    await pressButton(user, 'Send a new code');

    expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });

  test('the hardware back button returns to the address', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { user } = await renderSignIn();
    await requestCode(user, 'amara@example.com');
    await screen.findByText('Check your inbox');

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(screen.getByDisplayValue('amara@example.com')).toBeOnTheScreen();
  });
});

describe('an interrupted screen', () => {
  async function signInFromInterruptedScreen(user) {
    await pressButton(user, 'Save');
    await requestCode(user);
    await enterCode();
  }

  test("is resumed with the account's data", async () => {
    const { user } = await renderSignIn({}, '/interrupted');
    await screen.findByText('Hello, guest');

    await signInFromInterruptedScreen(user);

    expect(await screen.findByText('Hello, Amara')).toBeOnTheScreen();
    expect(screen).toHavePathname('/interrupted');
  });

  test('keeps what was typed', async () => {
    const { user } = await renderSignIn({}, '/interrupted');
    await user.paste(screen.getByLabelText('Draft'), 'Aqua, Glycerin');

    await signInFromInterruptedScreen(user);

    expect(await screen.findByDisplayValue('Aqua, Glycerin')).toBeVisible();
  });

  test('is resumed after a new user saves Profile Setup', async () => {
    const { user } = await renderSignIn(
      createSignInReplies({ chemicallyTreated: null }),
      '/interrupted'
    );

    await signInFromInterruptedScreen(user);
    await user.press(await screen.findByRole('radio', { name: /^No/ }));
    await pressButton(user, 'Save and scan later');

    expect(await screen.findByText('Hello, Amara')).toBeOnTheScreen();
  });
});
