const { captureScreen } = require('../support/captureScreen');
const { createHairProfile } = require('../support/hairProfiles');

async function listConditioners(api) {
  const { products } = await api.get(
    '/products?category=conditioner&pageSize=50'
  );
  return products;
}

async function getProductPath({ api }) {
  const [product] = await listConditioners(api);
  return `/products/${product.id}`;
}

async function getMatchedProductPath({ api }) {
  await createHairProfile(api);
  return getProductPath({ api });
}

async function getConflictingProductPath({ api }) {
  await createHairProfile(api, { porosity: 'unknown' });
  await api.post('/journey');
  await api.put('/exclusions', { groups: ['fragrance'], ingredientIds: [] });
  const products = await listConditioners(api);
  const { id } = products.find(
    product => product.journeyAvoidCount > 0 && product.hasExcludedIngredient
  );
  return `/products/${id}`;
}

const getIngredientPath =
  search =>
  async ({ api }) => {
    const { ingredients } = await api.get(`/ingredients?search=${search}`);
    return `/ingredients/${ingredients[0].id}`;
  };

const scrollToText =
  text =>
  ({ page }) =>
    page
      .getByText(text)
      .first()
      .evaluate(element => {
        let scrollView = element;
        while (getComputedStyle(scrollView).overflowY !== 'auto') {
          scrollView = scrollView.parentElement;
        }
        scrollView.scrollTop +=
          element.getBoundingClientRect().top -
          scrollView.getBoundingClientRect().top;
      });

captureScreen('product', {
  path: getMatchedProductPath,
  readyText: 'Ingredients',
  endpoint: 'GET /products/:productId',
  states: {
    match: { act: scrollToText(/ ml$/) },
    ingredients: { act: scrollToText('Compare with another product') },
    bottom: { isScrolledToEnd: true },
    guest: { isGuest: true, path: getProductPath },
    conflict: { path: getConflictingProductPath, act: scrollToText(/ ml$/) },
    'not-for-sale': {
      replies: {
        'GET /products/:productId': product => ({
          ...product,
          name: 'Intensive Overnight Bond-Repair and Moisture Treatment for Very Dry, Coloured Hair',
          priceMinor: null,
        }),
      },
    },
    'out-of-stock': {
      replies: {
        'GET /products/:productId': product => ({
          ...product,
          isInStock: false,
        }),
      },
    },
    removed: {
      path: '/products/00000000-0000-4000-8000-000000000000',
      readyText: 'This product has gone',
    },
  },
});

captureScreen('ingredient', {
  path: getIngredientPath('sodium lauryl sulfate'),
  readyText: 'How we score',
  endpoint: 'GET /ingredients/:ingredientId',
  states: {
    bottom: { isScrolledToEnd: true },
    banned: { path: getIngredientPath('butylphenyl methylpropional') },
    guest: { isGuest: true, path: getIngredientPath('shea') },
    'not-rated': {
      replies: {
        'GET /ingredients/:ingredientId': ingredient => ({
          ...ingredient,
          safetyScore: null,
          safetyBasis: null,
          explanation: null,
          journeyAvoid: false,
          goodFor: {},
        }),
      },
    },
  },
});

captureScreen('safety-scores', {
  path: '/safety-scores',
  isGuest: true,
  readyText: 'No known concern',
  endpoint: 'GET /safety-rubric',
  states: { bottom: { isScrolledToEnd: true } },
});

async function getComparisonPath({ api }) {
  const products = await listConditioners(api);
  return `/compare?productId=${products[0].id}&otherProductId=${products.at(-1).id}`;
}

captureScreen('compare', {
  path: async ({ api }) => {
    await createHairProfile(api);
    return getComparisonPath({ api });
  },
  readyText: 'Lowest safety score',
  endpoint: 'GET /products/:productId',
  states: {
    bottom: { isScrolledToEnd: true },
    guest: { isGuest: true, path: getComparisonPath },
    picker: {
      act: async ({ page }) => {
        await page
          .getByRole('button', { name: 'Change the second product' })
          .click();
        await page.getByText('Pick a second product').waitFor();
        await page
          .getByLabel(/% match/)
          .first()
          .waitFor();
      },
    },
  },
});
