import { fireEvent, screen } from '@testing-library/react-native';

import { replyNever, replyWithError } from '../support/mockApi';
import { buildIngredient } from '../support/productBuilders';
import { advanceTime, renderApp } from '../support/renderApp';

const LIMONENE = buildIngredient();

async function renderExclusions({ ingredients = [], replies } = {}) {
  const { api, user } = await renderApp('/exclusions', {
    replies: {
      'GET /exclusions': { groups: [], ingredients },
      'GET /ingredients': { ingredients: [LIMONENE] },
      'PUT /exclusions': ({ body }) => ({
        groups: body.groups,
        ingredients: body.ingredientIds.map(() => LIMONENE),
      }),
      ...replies,
    },
  });
  await screen.findByText('Fragrance');
  return {
    user,
    getSavedBody: () => api.getRequests('PUT /exclusions').at(-1).body,
  };
}

async function switchOn(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await advanceTime(10);
}

test('a switch moves before its save has finished', async () => {
  await renderExclusions({ replies: { 'PUT /exclusions': replyNever() } });

  await switchOn('Fragrance');

  expect(screen.getByRole('switch', { name: 'Fragrance' })).toBeChecked();
});

test('a change made during a slow save keeps the earlier one', async () => {
  const replySlowly = ({ body }) =>
    new Promise(resolve =>
      setTimeout(resolve, 1000, { groups: body.groups, ingredients: [] })
    );
  const { getSavedBody } = await renderExclusions({
    replies: { 'PUT /exclusions': replySlowly },
  });

  await switchOn('Fragrance');
  await switchOn('Wheat');
  await advanceTime(3000);

  expect(getSavedBody().groups).toEqual(['fragrance', 'wheat']);
});

test('a failed save reverts the switch and says why', async () => {
  await renderExclusions({
    replies: {
      'PUT /exclusions': replyWithError(500, 'server_error', 'Not saved.'),
    },
  });

  await switchOn('Fragrance');

  expect(await screen.findByText('Not saved.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Fragrance' })).not.toBeChecked();
});

test('a searched ingredient is added', async () => {
  const { user, getSavedBody } = await renderExclusions();

  await user.press(screen.getByRole('button', { name: 'Add an ingredient' }));
  await user.type(screen.getByPlaceholderText('Search ingredients'), 'lim');
  await user.press(await screen.findByText('Limonene'));

  expect(getSavedBody().ingredientIds).toEqual(['limonene']);
});

test('pressing a chip removes its ingredient', async () => {
  const { user, getSavedBody } = await renderExclusions({
    ingredients: [LIMONENE],
  });

  await user.press(screen.getByRole('button', { name: 'Remove Limonene' }));

  expect(getSavedBody().ingredientIds).toEqual([]);
});

test('a guest is asked to sign in', async () => {
  await renderApp('/exclusions', { isGuest: true });

  expect(
    await screen.findByRole('button', { name: 'Sign in' })
  ).toBeOnTheScreen();
});
