import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { advanceTime, TEST_ACCOUNT } from '../support/renderApp';

function createStubRoute(name) {
  return function StubRoute() {
    return <Text>{name}</Text>;
  };
}

/** The screens that the sign-in flow leads to, without their own requests. */
export const DESTINATION_ROUTES = {
  '(tabs)/home': createStubRoute('Home screen'),
  '(tabs)/catalog': createStubRoute('Catalogue screen'),
  '(tabs)/my-hair': createStubRoute('My Hair screen'),
  '(tabs)/journey': createStubRoute('Journey screen'),
  '(tabs)/articles': createStubRoute('Articles screen'),
  scan: createStubRoute('Scan screen'),
};

export function createSignInReplies(accountOverrides) {
  const account = { ...TEST_ACCOUNT, ...accountOverrides };
  return {
    'POST /auth/code': { resendAfterSeconds: 30 },
    'POST /auth/verify': {
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
      user: account,
    },
    'GET /me': account,
  };
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function requestCode(user, email = TEST_ACCOUNT.email) {
  await user.paste(await screen.findByLabelText('Email address'), email);
  await pressButton(user, 'Send code');
}

// One change event, as from autofill; the field may be gone before any blur.
export async function enterCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  await advanceTime(0);
}
