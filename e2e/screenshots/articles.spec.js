const { captureScreen } = require('../support/captureScreen');

const LONG_TITLE =
  'Everything that we know, and a good deal that we do not, about caring for colour-treated coils';

async function getArticlePath({ api }) {
  const { articles } = await api.get('/articles');
  return `/articles/${articles[2].id}`;
}

captureScreen('articles', {
  path: '/articles',
  isGuest: true,
  readyText: 'min read',
  endpoint: 'GET /articles',
  states: {
    trends: {
      act: async ({ page }) => {
        await page.getByRole('button', { name: 'Trends' }).click();
        await page.getByText('Do you need to give up sulfates?').waitFor();
      },
    },
    bottom: { isScrolledToEnd: true },
    empty: {
      readyText: 'No articles yet',
      replies: { 'GET /articles': { articles: [], tags: [], nextPage: null } },
    },
    'long-text': {
      replies: {
        'GET /articles': reply => ({
          ...reply,
          articles: [{ ...reply.articles[1], title: LONG_TITLE }],
        }),
      },
    },
  },
});

captureScreen('article', {
  path: getArticlePath,
  isGuest: true,
  readyText: 'Sources',
  endpoint: 'GET /articles/:articleId',
  states: {
    body: {
      act: ({ page }) =>
        page
          .getByText('How often')
          .evaluate(element => element.scrollIntoView()),
    },
    bottom: { isScrolledToEnd: true },
    removed: {
      path: '/articles/00000000-0000-4000-8000-000000000000',
      readyText: 'This article has gone',
    },
  },
});
