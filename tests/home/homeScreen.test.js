import { screen } from '@testing-library/react-native';

import { buildProductSummary } from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

const buildRow = overrides => ({
  category: 'mask',
  products: [buildProductSummary()],
  finishFirst: null,
  ...overrides,
});

async function renderHome(overrides) {
  const app = await renderApp('/home', {
    replies: {
      'GET /home': {
        hasProfile: true,
        journey: null,
        rows: [buildRow()],
        ...overrides,
      },
    },
  });
  await screen.findByText('Natural Hair Journey');
  return app;
}

test('greets the user by name', async () => {
  await renderHome();

  expect(
    await screen.findByText(/^Good (morning|afternoon|evening), Amara$/)
  ).toBeOnTheScreen();
});

test('gets all its matches from one request', async () => {
  const { api } = await renderHome();

  expect(
    screen.getByRole('link', { name: /Shea Repair Mask.*82% match/ })
  ).toBeOnTheScreen();
  expect(api.getRequests('GET /home')).toHaveLength(1);
  expect(api.getRequests('GET /products')).toHaveLength(0);
});

test('"See all" opens the catalog on that category', async () => {
  const { user } = await renderHome();

  await user.press(screen.getByRole('button', { name: 'See all masks' }));

  expect(screen).toHavePathnameWithParams('/catalog?category=mask');
});

test.each([
  [null, 'Start your 90 days'],
  [{ status: 'active', dayCount: 12, isCheckInDue: false }, 'Day 12 of 90'],
  [
    { status: 'active', dayCount: 14, isCheckInDue: true },
    'Day 14 of 90 · Check-in due',
  ],
  [{ status: 'paused', dayCount: 12, isCheckInDue: false }, 'Paused on day 12'],
  [{ status: 'completed', dayCount: 90, isCheckInDue: false }, 'Completed'],
])('the Journey chip for %j reads "%s"', async (journey, expectedText) => {
  await renderHome({ journey });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an owned product with days left replaces its row', async () => {
  const finishFirst = {
    id: 'item-1',
    status: 'in_use',
    product: buildProductSummary(),
    expectedEmptyAt: '2027-02-10',
    forecast: {
      daysLeft: 30,
      remainingPercent: 60,
      isOverdue: false,
      confidence: 'low',
    },
  };
  await renderHome({ rows: [buildRow({ products: [], finishFirst })] });

  expect(
    screen.getByText(/You still have .*Shea Repair Mask—finish it first/)
  ).toBeOnTheScreen();
  expect(screen.queryByText('Masks for you')).toBeNull();
});

test('matches from an incomplete profile say lower confidence', async () => {
  const product = buildProductSummary({
    match: { score: 70, isLowerConfidence: true },
  });
  await renderHome({ rows: [buildRow({ products: [product] })] });

  expect(screen.getByText(/lower confidence/)).toBeOnTheScreen();
});

test('a user with no profile is invited to scan', async () => {
  await renderHome({ hasProfile: false, rows: [buildRow({ products: [] })] });

  expect(
    screen.getByRole('button', { name: 'Scan my hair' })
  ).toBeOnTheScreen();
});

test('a guest is asked to sign in, and no matches are requested', async () => {
  const { api } = await renderApp('/home', { isGuest: true });

  expect(
    await screen.findByRole('button', { name: 'Sign in' })
  ).toBeOnTheScreen();
  expect(api.getRequests('GET /home')).toHaveLength(0);
});
