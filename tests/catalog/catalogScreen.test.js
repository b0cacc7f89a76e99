import { fireEvent, screen } from '@testing-library/react-native';

import { ProductImage } from '../../components/products/ProductImage';
import { replyTimeout } from '../support/mockApi';
import {
  buildCatalogPage,
  buildProductSummary,
} from '../support/productBuilders';
import {
  advanceTime,
  renderApp,
  setNetworkConnected,
} from '../support/renderApp';

// Stands in for the part of a card that is costly to draw, to count renders.
jest.mock('../../components/products/ProductImage', () => ({
  ProductImage: jest.fn(() => null),
}));

const MASK = buildProductSummary();
const OIL = buildProductSummary({
  id: 'product-2',
  name: 'Argan Oil',
  category: 'oil',
});

async function renderCatalog({
  url = '/catalog',
  reply = buildCatalogPage([MASK]),
  ...options
} = {}) {
  const app = await renderApp(url, {
    replies: { 'GET /products': reply, 'GET /profile': { version: 1 } },
    ...options,
  });
  await advanceTime(100);
  return {
    ...app,
    getLastQuery: () => app.api.getRequests('GET /products').at(-1).query,
  };
}

const getButton = name => screen.getByRole('button', { name });
const getSearchField = () =>
  screen.getByPlaceholderText('Search name or brand');

test('a card gives the name, price and match', async () => {
  await renderCatalog();

  expect(
    screen.getByRole('link', {
      name: 'Shea Repair Mask, Aurelle, £18.50, 82% match',
    })
  ).toBeOnTheScreen();
});

test('the result count covers all pages', async () => {
  await renderCatalog({
    reply: buildCatalogPage([MASK], { totalCount: 1204 }),
  });

  expect(screen.getByText('1,204 products')).toBeOnTheScreen();
});

test('a product that conflicts with an active Journey is flagged', async () => {
  const product = buildProductSummary({
    isJourneyActive: true,
    journeyAvoidCount: 1,
  });
  await renderCatalog({ reply: buildCatalogPage([product]) });

  expect(screen.getByText('Journey conflict')).toBeOnTheScreen();
});

test('typing sends one search, after a pause', async () => {
  const { api, user } = await renderCatalog();

  await user.type(getSearchField(), 'shea ');
  await advanceTime(300);

  const searches = api
    .getRequests('GET /products')
    .map(({ query }) => query.search);
  expect(searches).toEqual([undefined, 'shea']);
});

test('a keystroke does not render the grid again', async () => {
  await renderCatalog();
  const renderCount = ProductImage.mock.calls.length;

  fireEvent.changeText(getSearchField(), 's');

  expect(ProductImage).toHaveBeenCalledTimes(renderCount);
});

test('a corrected search names the spelling that was used', async () => {
  await renderCatalog({
    reply: buildCatalogPage([MASK], { correctedSearch: 'shea' }),
  });

  expect(screen.getByText('1 product for “shea”')).toBeOnTheScreen();
});

test('a category chip filters the products', async () => {
  const { user, getLastQuery } = await renderCatalog();

  await user.press(getButton('Oils'));

  expect(getLastQuery().category).toBe('oil');
});

test('the filter sheet applies match, Journey and price together', async () => {
  const { user, getLastQuery } = await renderCatalog();

  await user.press(getButton('Filters'));
  await user.press(await screen.findByRole('button', { name: '70%' }));
  fireEvent(
    screen.getByLabelText('Journey-approved only'),
    'valueChange',
    true
  );
  await user.type(screen.getByLabelText('Up to (GBP)'), '19,99');
  await user.press(getButton('Show products'));

  expect(getLastQuery()).toEqual({
    page: 1,
    minMatch: 70,
    journeyApproved: true,
    maxPriceMinor: 1999,
  });
});

test('a price range that runs backwards is refused', async () => {
  const { user } = await renderCatalog();

  await user.press(getButton('Filters'));
  await user.type(screen.getByLabelText('From (GBP)'), '20');
  await user.type(screen.getByLabelText('Up to (GBP)'), '5');
  await user.press(getButton('Show products'));

  expect(
    screen.getByText('Must be at least the lowest price.')
  ).toBeOnTheScreen();
});

test('a guest cannot filter by match', async () => {
  const { user } = await renderCatalog({ isGuest: true });

  await user.press(getButton('Filters'));

  expect(screen.getByText('Sign in to filter by match.')).toBeOnTheScreen();
});

test('Clear removes the filters that left no results', async () => {
  const { user } = await renderCatalog({
    url: '/catalog?category=oil',
    reply: ({ query }) =>
      buildCatalogPage(query.category || query.search ? [] : [MASK]),
  });
  await user.type(getSearchField(), 'zzz');
  await advanceTime(300);
  await screen.findByText('No products match these filters');

  await user.press(getButton('Clear'));

  expect(await screen.findByText('Shea Repair Mask')).toBeOnTheScreen();
  expect(getSearchField()).toHaveDisplayValue('');
});

test('reaching the end of the grid loads the next page', async () => {
  await renderCatalog({
    reply: ({ query }) =>
      query.page === 1
        ? buildCatalogPage([MASK], { nextPage: 2 })
        : buildCatalogPage([OIL]),
  });

  fireEvent(screen.getByText('Shea Repair Mask'), 'endReached');

  expect(await screen.findByText('Argan Oil')).toBeOnTheScreen();
});

test('offline, earlier results do not pass for filtered ones', async () => {
  const { user } = await renderCatalog();
  await setNetworkConnected(false);

  await user.press(getButton('Oils'));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('Retry loads the products after a timeout', async () => {
  const { api, user } = await renderCatalog({ reply: replyTimeout() });
  await advanceTime(10000);
  api.setReplies({ 'GET /products': buildCatalogPage([MASK]) });

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Shea Repair Mask')).toBeOnTheScreen();
});
