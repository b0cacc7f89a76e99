const { captureScreen } = require('../support/captureScreen');
const { createHairProfile } = require('../support/hairProfiles');

const LONG_NAME =
  'Intensive Overnight Bond-Repair and Moisture Treatment for Very Dry, Coloured Hair';

const withProfile =
  (url, profile) =>
  async ({ api }) => {
    await createHairProfile(api, profile);
    return url;
  };

captureScreen('home', {
  path: withProfile('/home'),
  readyText: 'Shampoos for you',
  endpoint: 'GET /home',
  states: {
    bottom: { isScrolledToEnd: true },
    guest: { isGuest: true, path: '/home', readyText: 'Matched to your hair' },
    'no-profile': { path: '/home', readyText: 'Start with a hair scan' },
    'lower-confidence': { path: withProfile('/home', { porosity: 'unknown' }) },
    'journey-and-finish-first': {
      path: async ({ api }) => {
        await createHairProfile(api);
        await api.post('/journey');
        const { products } = await api.get('/products?category=shampoo');
        await api.post('/shelf/items', {
          productId: products[0].id,
          openedAt: new Date(Date.now() - 2 * 86_400_000)
            .toISOString()
            .slice(0, 10),
        });
        return '/home';
      },
      readyText: 'finish it first',
    },
  },
});

captureScreen('catalog', {
  path: withProfile('/catalog'),
  readyText: 'Best match first',
  endpoint: 'GET /products',
  states: {
    guest: { isGuest: true, path: '/catalog', readyText: 'A to Z' },
    ad: {
      act: ({ page }) =>
        page
          .getByRole('link', { name: /^Advertisement/ })
          .evaluate(ad => ad.scrollIntoView({ block: 'center' })),
    },
    filters: {
      act: ({ page }) => page.getByRole('button', { name: 'Filters' }).click(),
    },
    empty: {
      act: async ({ page }) => {
        await page.getByRole('searchbox').fill('qqqqqq');
        await page.getByText('No products match these filters').waitFor();
      },
    },
    'long-text': {
      path: withProfile('/catalog?category=oil'),
      replies: {
        'GET /products': ({
          products: [first, second, ...others],
          ...page
        }) => ({
          ...page,
          products: [
            {
              ...first,
              name: LONG_NAME,
              brand: LONG_NAME,
              isInStock: false,
              hasExcludedIngredient: true,
            },
            {
              ...second,
              priceMinor: null,
              isJourneyActive: true,
              journeyAvoidCount: 2,
            },
            ...others,
          ],
        }),
      },
    },
  },
});
