import { screen } from '@testing-library/react-native';

import {
  buildCatalogPage,
  buildLabelEntry,
  buildMatch,
  buildProduct,
  buildUnrecognizedEntry,
} from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

const COMPARISON_URL = '/compare?productId=first&otherProductId=second';

function renderCompare(url, secondOverrides) {
  const first = buildProduct({ id: 'first' });
  const second = buildProduct({
    id: 'second',
    name: 'Rice Water Mask',
    match: buildMatch({ score: 41 }),
    ...secondOverrides,
  });
  return renderApp(url, {
    replies: {
      'GET /products': buildCatalogPage([first, second]),
      'GET /products/first': first,
      'GET /products/second': second,
    },
  });
}

test('the picker leaves out the first product', async () => {
  await renderCompare('/compare?productId=first');

  await screen.findByText('Rice Water Mask');

  expect(screen.queryByText('Shea Repair Mask')).toBeNull();
});

test('picking a product shows both matches', async () => {
  const { user } = await renderCompare('/compare?productId=first');

  await user.press(await screen.findByText('Rice Water Mask'));
  await screen.findByText('Lowest safety score');

  expect(screen.getByLabelText('82% match')).toBeOnTheScreen();
  expect(screen.getByLabelText('41% match')).toBeOnTheScreen();
});

test('the lowest safety score skips entries that are not rated', async () => {
  await renderCompare(COMPARISON_URL, {
    ingredients: [
      buildUnrecognizedEntry('Moon dust'),
      buildLabelEntry(),
      buildLabelEntry({ displayName: 'Limonene', safetyScore: 5 }),
    ],
  });

  expect(await screen.findByText('Limonene')).toBeOnTheScreen();
});

test('an excluded ingredient is named', async () => {
  await renderCompare(COMPARISON_URL, {
    ingredients: [
      buildLabelEntry({ displayName: 'Limonene', isExcluded: true }),
    ],
  });

  expect(await screen.findByText('You exclude: Limonene')).toBeOnTheScreen();
});

test('the second product can be changed', async () => {
  const { user } = await renderCompare(COMPARISON_URL);

  await user.press(
    await screen.findByRole('button', { name: 'Change the second product' })
  );

  expect(await screen.findByText('Pick a second product')).toBeOnTheScreen();
});
