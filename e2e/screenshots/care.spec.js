const { captureScreen } = require('../support/captureScreen');
const { createHairProfile } = require('../support/hairProfiles');
const { findProduct, getPastDate } = require('../support/shelves');

const SEEDED_SHOPPER = 'shopper@tresswise.test';
const NEW_SHOPPER = { email: null };
const LONG_NAME =
  'Extra Nourishing Overnight Recovery Treatment with Cold-Pressed Baobab, Hibiscus and Fermented Rice Water';

const pressButtons =
  (...names) =>
  async ({ page }) => {
    for (const name of names) {
      await page.getByRole('button', { name }).last().click();
    }
  };

const scrollToText =
  text =>
  ({ page }) =>
    page
      .getByText(text, { exact: true })
      .first()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));

const overrideJourney = values => ({
  'GET /journey': overview => ({
    ...overview,
    journey: {
      ...overview.journey,
      isCheckInDue: false,
      daysUntilCheckIn: null,
      ...values,
    },
  }),
});

const openEditSheet =
  status =>
  async ({ page }) => {
    await page.getByText('About 9 days left').click();
    await page.getByRole('tab', { name: status }).click();
  };

captureScreen('journey', {
  path: '/journey',
  email: SEEDED_SHOPPER,
  readyText: 'Ingredients to avoid',
  endpoint: 'GET /journey',
  states: {
    guest: { isGuest: true, readyText: 'Sign in' },
    introduction: NEW_SHOPPER,
    'first-day': { ...NEW_SHOPPER, act: pressButtons('Start Journey') },
    paused: { replies: overrideJourney({ status: 'paused' }) },
    completed: {
      readyText: 'Journey complete',
      replies: overrideJourney({
        status: 'completed',
        dayCount: 90,
        startedAt: getPastDate(90),
        completedAt: getPastDate(0),
      }),
    },
  },
});

captureScreen('journey-details', {
  path: '/journey',
  email: SEEDED_SHOPPER,
  readyText: 'Ingredients to avoid',
  act: scrollToText('Check-ins'),
  states: {
    flagged: { act: scrollToText('Journey-approved swap') },
    'avoid-group': { act: pressButtons(/^Sulfate cleanser/) },
    'check-in': { act: pressButtons(/^Check in$/, 'Save check-in') },
    'edit-check-in': { act: pressButtons(/^Week 3/) },
    end: { act: pressButtons('End Journey') },
    'earlier-journey': {
      replies: {
        'GET /journey': overview => ({
          ...overview,
          earlierJourneys: [
            { ...overview.journey, id: 'earlier', completedAt: getPastDate(0) },
          ],
        }),
      },
      act: undefined,
      isScrolledToEnd: true,
    },
  },
});

captureScreen('shelf', {
  path: '/my-hair?segment=shelf',
  email: SEEDED_SHOPPER,
  readyText: 'Is it finished?',
  endpoint: 'GET /shelf',
  states: {
    bottom: { isScrolledToEnd: true },
    empty: { ...NEW_SHOPPER, readyText: 'Nothing in use' },
    'used-up': { act: pressButtons(/^Used up ·/) },
    disliked: { act: pressButtons(/^Disliked ·/) },
    'long-text': {
      replies: {
        'GET /shelf': shelf => ({
          ...shelf,
          items: shelf.items.map(item => ({
            ...item,
            product: {
              ...item.product,
              name: LONG_NAME,
              hasExcludedIngredient: true,
            },
          })),
        }),
      },
    },
  },
});

captureScreen('shelf-sheets', {
  path: '/my-hair?segment=shelf',
  email: SEEDED_SHOPPER,
  readyText: 'Is it finished?',
  act: openEditSheet('In use'),
  states: {
    'used-up': { act: openEditSheet('Used up') },
    disliked: { act: openEditSheet('Disliked') },
    add: {
      ...NEW_SHOPPER,
      path: async ({ api }) =>
        `/products/${(await findProduct(api, 'mask')).id}`,
      readyText: 'I already own this',
      act: pressButtons('I already own this'),
    },
    'save-label': {
      path: '/label-check',
      readyText: 'Paste label',
      act: async ({ page }) => {
        await page.getByRole('tab', { name: 'Paste label' }).click();
        await page.getByLabel('Ingredient list').fill('Aqua, Glycerin');
        await pressButtons('Check ingredients', 'Save to my shelf')({ page });
      },
    },
  },
});

captureScreen('routine', {
  path: '/my-hair?segment=routine',
  email: SEEDED_SHOPPER,
  readyText: 'Your wash day',
  endpoint: 'GET /routine',
  states: {
    middle: { act: scrollToText('Deep-condition') },
    bottom: { isScrolledToEnd: true },
    'no-profile': { ...NEW_SHOPPER, readyText: 'Scan my hair' },
    'finish-first': {
      ...NEW_SHOPPER,
      path: async ({ api }) => {
        await createHairProfile(api, { curlPattern: '1', density: 'high' });
        await api.post('/journey');
        const shampoo = await findProduct(
          api,
          'shampoo',
          product => product.journeyAvoidCount > 0
        );
        await api.post('/shelf/items', {
          productId: shampoo.id,
          openedAt: getPastDate(10),
        });
        return '/my-hair?segment=routine';
      },
    },
  },
});
