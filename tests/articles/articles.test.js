import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSignInReplies, enterCode, requestCode } from '../signIn/support';
import { replyNever, replyWithError } from '../support/mockApi';
import {
  advanceTime,
  renderApp,
  setNetworkConnected,
} from '../support/renderApp';

const buildArticle = overrides => ({
  id: 'article-1',
  title: 'A gentler wash day',
  summary: 'Preparation prevents breakage.',
  cover: 'coils',
  tags: ['Coily'],
  isTrend: false,
  readingMinutes: 2,
  publishedAt: '2027-01-04T12:00:00Z',
  body: 'Divide first.',
  review: null,
  ...overrides,
});

const buildPage = articles => ({ articles, tags: ['Coily'], nextPage: null });

function renderList(reply = buildPage([buildArticle()])) {
  return renderApp('/articles', {
    isGuest: true,
    replies: { 'GET /articles': reply, 'GET /articles/:id': buildArticle() },
  });
}

async function renderReader(overrides) {
  const app = await renderApp('/articles/article-1', {
    isGuest: true,
    replies: { 'GET /articles/:id': buildArticle(overrides) },
  });
  await screen.findByText('A gentler wash day');
  return app;
}

describe('list', () => {
  test('a guest opens an article', async () => {
    const { user } = await renderList();

    await user.press(await screen.findByText('A gentler wash day'));

    expect(await screen.findByText('Divide first.')).toBeOnTheScreen();
  });

  test.each([
    ['Trends', { isTrend: true }],
    ['Coily', { tag: 'Coily' }],
  ])('the %s chip filters it', async (name, expectedQuery) => {
    const { api, user } = await renderList();

    await user.press(await screen.findByRole('button', { name }));

    expect(api.getRequests('GET /articles').at(-1).query).toMatchObject(
      expectedQuery
    );
  });

  test('an empty filter offers every article', async () => {
    const { user } = await renderList(({ query }) =>
      buildPage(query.isTrend ? [] : [buildArticle()])
    );
    await user.press(await screen.findByRole('button', { name: 'Trends' }));

    await user.press(await screen.findByText('Show all articles'));

    expect(await screen.findByText('A gentler wash day')).toBeOnTheScreen();
  });

  test('only an opened article is marked as saved offline', async () => {
    const { user } = await renderList();
    const title = await screen.findByText('A gentler wash day');
    expect(screen.queryByText('Saved offline')).toBeNull();

    await user.press(title);
    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Saved offline')).toBeOnTheScreen();
  });
});

describe('reader', () => {
  test('says that the article is not reviewed', async () => {
    await renderReader();

    expect(
      screen.getByText('Not yet reviewed by a trichologist')
    ).toBeOnTheScreen();
  });

  test('opens a web link in the browser sheet', async () => {
    const { deviceServices, user } = await renderReader({
      body: 'See [the study](https://example.com/study).',
    });

    await user.press(screen.getByRole('link', { name: 'the study' }));

    expect(deviceServices.openBrowserSheet).toHaveBeenCalledWith(
      'https://example.com/study'
    );
  });

  test.each(['javascript:alert(1)', 'tresswise://settings'])(
    'a link to %s is plain text',
    async url => {
      await renderReader({ body: `[Tap here](${url})` });

      expect(screen.getByText('Tap here')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    }
  );

  test('raw HTML is plain text', async () => {
    await renderReader({ body: '<script>alert(1)</script>' });

    expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
  });

  test('an image from another host is not loaded', async () => {
    await renderReader({ body: '![Pixel](https://example.com/pixel.png)' });

    expect(screen.queryByLabelText('Pixel')).toBeNull();
  });

  test('stays readable offline', async () => {
    await renderReader();

    await setNetworkConnected(false);

    expect(screen.getByText('Divide first.')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test("a guest's article is still saved after sign-in", async () => {
    const { deviceServices, user } = await renderApp('/articles/article-1', {
      isGuest: true,
      replies: {
        ...createSignInReplies(),
        'GET /articles/:id': buildArticle(),
      },
    });
    await screen.findByText('Divide first.');
    act(() => router.replace('/sign-in'));
    await requestCode(user);
    await enterCode();
    await advanceTime(2000);
    screen.unmount();

    await renderApp('/articles/article-1', { deviceServices, isOffline: true });

    expect(await screen.findByText('Divide first.')).toBeOnTheScreen();
  });

  test('an unpublished article leads back to the list', async () => {
    const { user } = await renderApp('/articles/article-1', {
      replies: { 'GET /articles/:id': replyWithError(404, 'not_found', 'No') },
    });

    await user.press(await screen.findByText('Browse articles'));

    expect(screen).toHavePathname('/articles');
  });
});

test("Home shows the articles for the user's hair", async () => {
  await renderApp('/home', {
    replies: {
      'GET /home': replyNever(),
      'GET /articles/suggested': { articles: [buildArticle()] },
    },
  });

  expect(await screen.findByText('A gentler wash day')).toBeOnTheScreen();
});
