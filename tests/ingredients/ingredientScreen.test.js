import { fireEvent, screen } from '@testing-library/react-native';

import { buildIngredient } from '../support/productBuilders';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderIngredient(overrides, { groups = [], ...options } = {}) {
  const ingredient = buildIngredient(overrides);
  const app = await renderApp('/ingredients/limonene', {
    replies: {
      'GET /ingredients/:ingredientId': ingredient,
      'GET /safety-rubric': { rows: [buildIngredient().safetyBasis] },
      'GET /exclusions': { groups, ingredients: [] },
      'PUT /exclusions': { groups, ingredients: [ingredient] },
    },
    ...options,
  });
  await screen.findByRole('heading', { name: 'Limonene' });
  return app;
}

test('the score comes with its band and its basis', async () => {
  await renderIngredient();

  expect(screen.getByText('Some concern')).toBeOnTheScreen();
  expect(screen.getByText('Declared allergen')).toBeOnTheScreen();
});

test('an ingredient with no score does not look safe', async () => {
  await renderIngredient({ safetyScore: null, safetyBasis: null });

  expect(screen.getByText('Not rated')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/of 10/)).toBeNull();
});

test('the Journey flag gives its reason', async () => {
  await renderIngredient({ journeyAvoid: true, avoidReason: 'Strips oils.' });

  expect(screen.getByText('Strips oils.')).toBeOnTheScreen();
});

test('match rules are shown in words', async () => {
  await renderIngredient({ goodFor: { porosity_high: 2, curl_1: 0 } });

  expect(screen.getByText('High porosity')).toBeOnTheScreen();
  expect(screen.queryByText('Straight')).toBeNull();
});

test('an unreviewed ingredient says so', async () => {
  await renderIngredient();

  expect(
    screen.getByText('Not yet reviewed by a trichologist')
  ).toBeOnTheScreen();
});

test('a reviewed ingredient names its reviewer', async () => {
  await renderIngredient({
    review: {
      reviewerName: 'Test Reviewer',
      reviewerCredential: 'MIT',
      reviewedOn: '2026-03-02',
    },
  });

  expect(
    screen.getByText('Reviewed by Test Reviewer, MIT, on 2 Mar 2026')
  ).toBeOnTheScreen();
});

test('the switch excludes the ingredient', async () => {
  const { api } = await renderIngredient();

  fireEvent(
    await screen.findByLabelText('Exclude this ingredient'),
    'valueChange',
    true
  );
  await advanceTime(100);

  expect(api.getRequests('PUT /exclusions')[0].body).toEqual({
    groups: [],
    ingredientIds: ['limonene'],
  });
});

test('an ingredient of an excluded group names that group', async () => {
  await renderIngredient({}, { groups: ['fragrance'] });

  expect(
    await screen.findByText('It is in the group Fragrance')
  ).toBeOnTheScreen();
});

test('a guest can open the rubric', async () => {
  const { user } = await renderIngredient({}, { isGuest: true });

  await user.press(screen.getByRole('button', { name: 'How we score' }));

  expect(await screen.findByText('Some concern · 5–7')).toBeOnTheScreen();
});
