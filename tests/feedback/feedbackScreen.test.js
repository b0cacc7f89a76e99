import { screen } from '@testing-library/react-native';

import { replyWithError } from '../support/mockApi';
import { pressButton } from '../support/pressButton';
import { renderApp, setNetworkConnected } from '../support/renderApp';

const MESSAGE = 'The timer froze';
const RECEIPT = { id: 'feedback-1' };
const SERVER_ERROR = replyWithError(500, 'server_error', 'Please try later.');

async function writeFeedback({ message = MESSAGE, replies, isGuest } = {}) {
  const app = await renderApp('/settings', {
    isGuest,
    replies: {
      'POST /feedback': RECEIPT,
      'POST /media': { id: 'media-1', url: '/media/media-1.jpg' },
      ...replies,
    },
  });
  await pressButton(app.user, /Send feedback/);
  await app.user.paste(await screen.findByLabelText('Message'), message);
  return app;
}

async function sendFeedback({ api, user }) {
  await pressButton(user, 'Send');
  await screen.findByText('Thanks');
  return api.getRequests('POST /feedback').at(-1).body;
}

test('a guest sends a category and a message', async () => {
  const app = await writeFeedback({ isGuest: true });

  await pressButton(app.user, 'Bug');

  expect(await sendFeedback(app)).toEqual({
    category: 'bug',
    message: MESSAGE,
    screenshotUrl: null,
  });
});

test('the counter shows the length and the limit', async () => {
  await writeFeedback();

  expect(screen.getByText('15 / 2,000')).toBeOnTheScreen();
});

test('a blank message is not sent', async () => {
  const { api, user } = await writeFeedback({ message: ' \n ' });

  await pressButton(user, 'Send');

  expect(await screen.findByText('Write a message first.')).toBeOnTheScreen();
  expect(api.getRequests('POST /feedback')).toEqual([]);
});

test('a failure keeps the draft', async () => {
  const { user } = await writeFeedback({
    replies: { 'POST /feedback': SERVER_ERROR },
  });

  await pressButton(user, 'Send');

  expect(await screen.findByText(/Please try later/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

describe('offline', () => {
  test('the form explains that sending needs a connection', async () => {
    await writeFeedback();

    await setNetworkConnected(false);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the draft can be sent after reconnection', async () => {
    const app = await writeFeedback();

    await setNetworkConnected(false);
    await setNetworkConnected(true);

    expect((await sendFeedback(app)).message).toBe(MESSAGE);
  });
});

describe('screenshot', () => {
  test('its upload is attached to the feedback', async () => {
    const app = await writeFeedback();

    await pressButton(app.user, /Add a screenshot/);

    expect((await sendFeedback(app)).screenshotUrl).toBe('/media/media-1.jpg');
  });

  test('a removed one is not uploaded', async () => {
    const app = await writeFeedback();
    await pressButton(app.user, /Add a screenshot/);

    await pressButton(app.user, 'Remove screenshot');

    expect((await sendFeedback(app)).screenshotUrl).toBeNull();
    expect(app.api.getRequests('POST /media')).toEqual([]);
  });

  test('a retry does not upload it again', async () => {
    const app = await writeFeedback({
      replies: { 'POST /feedback': SERVER_ERROR },
    });
    await pressButton(app.user, /Add a screenshot/);
    await pressButton(app.user, 'Send');
    await screen.findByText(/Please try later/);
    app.api.setReplies({ 'POST /feedback': RECEIPT });

    await sendFeedback(app);

    expect(app.api.getRequests('POST /media')).toHaveLength(1);
  });

  test('a rejected one prompts for another', async () => {
    const { user } = await writeFeedback({
      replies: {
        'POST /media': replyWithError(422, 'invalid_image', 'Unreadable.'),
      },
    });
    await pressButton(user, /Add a screenshot/);

    await pressButton(user, 'Send');

    expect(await screen.findByText(/or add another/)).toBeOnTheScreen();
  });

  test('a guest is taken to sign-in', async () => {
    const { user } = await writeFeedback({ isGuest: true });

    await pressButton(user, /Sign in to add a screenshot/);

    expect(screen).toHavePathname('/sign-in');
  });
});

describe('leaving', () => {
  test('"Keep writing" keeps the draft', async () => {
    const { user } = await writeFeedback();

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep writing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('"Leave" discards the draft', async () => {
    const { user } = await writeFeedback();

    await pressButton(user, 'Back');
    await pressButton(user, 'Leave');

    expect(screen).toHavePathname('/settings');
  });

  test('nothing is asked once the feedback is sent', async () => {
    const app = await writeFeedback();
    await sendFeedback(app);

    await pressButton(app.user, 'Done');

    expect(screen).toHavePathname('/settings');
  });
});
