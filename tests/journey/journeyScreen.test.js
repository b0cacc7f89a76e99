import { screen } from '@testing-library/react-native';

import {
  buildCheckIn,
  buildJourney,
  buildJourneyOverview,
  buildPhoto,
  buildShelf,
  buildShelfItem,
} from '../support/careBuilders';
import { replyWithError } from '../support/mockApi';
import { pressButton } from '../support/pressButton';
import { buildProductSummary } from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

const AVOID_LIST = {
  groups: [
    {
      name: 'Wax',
      reason: 'Hard to wash out.',
      ingredients: [{ id: 'beeswax', displayName: 'Beeswax' }],
    },
  ],
};

function renderJourney(overview, replies) {
  return renderApp('/journey', {
    replies: {
      'GET /journey': overview,
      'GET /journey/avoid-list': AVOID_LIST,
      'PATCH /journey': ({ body }) =>
        buildJourneyOverview({ ...body, completedAt: '2025-03-13' }),
      ...replies,
    },
  });
}

function buildFlaggedOverview(overrides) {
  const flagged = {
    product: buildProductSummary(),
    avoidedIngredients: AVOID_LIST.groups[0].ingredients,
    replacement: buildProductSummary({ id: 'swap', name: 'Light Mask' }),
    ...overrides,
  };
  return buildJourneyOverview({}, { flaggedProducts: [flagged] });
}

test('a guest is asked to sign in, and nothing is requested', async () => {
  const { api } = await renderApp('/journey', { isGuest: true });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
  expect(api.getRequests('GET /journey')).toEqual([]);
});

test('starting replaces the introduction with the ring', async () => {
  const { user } = await renderJourney(
    buildJourneyOverview({}, { journey: null }),
    { 'POST /journey': buildJourneyOverview({ dayCount: 0 }) }
  );

  await pressButton(user, 'Start Journey');

  expect(await screen.findByLabelText('Day 0 of 90, active')).toBeTruthy();
});

test.each([
  ['active', 'Pause', 'paused'],
  ['paused', 'Resume', 'active'],
])('while %s, %s makes it %s', async (status, buttonName, expectedStatus) => {
  const { user } = await renderJourney(buildJourneyOverview({ status }));

  await pressButton(user, buttonName);

  expect(
    await screen.findByLabelText(`Day 12 of 90, ${expectedStatus}`)
  ).toBeOnTheScreen();
});

test('a failed pause is reported', async () => {
  const { user } = await renderJourney(buildJourneyOverview(), {
    'PATCH /journey': replyWithError(409, 'journey_completed', 'Too late.'),
  });

  await pressButton(user, 'Pause');

  expect(await screen.findByText('Too late.')).toBeOnTheScreen();
});

test('ending waits for a confirmation', async () => {
  const { api, user } = await renderJourney(buildJourneyOverview());

  await pressButton(user, 'End Journey');
  expect(api.getRequests('PATCH /journey')).toEqual([]);

  await pressButton(user, 'End it');
  expect(await screen.findByText('Journey complete')).toBeOnTheScreen();
});

test('the comparison shows the first and the latest photo', async () => {
  const checkIns = [0, 7, 14, 21].map(dayCount =>
    buildCheckIn({
      id: `day-${dayCount}`,
      dayCount,
      photo: dayCount < 21 ? buildPhoto(`photo-${dayCount}`) : null,
    })
  );

  await renderJourney(buildJourneyOverview({ dayCount: 22, checkIns }));

  expect(await screen.findByLabelText('First photo, from day 0')).toBeTruthy();
  expect(screen.getByLabelText('Latest photo, from day 14')).toBeTruthy();
});

test('a flagged product names its avoided ingredient and leads to a swap', async () => {
  const { user } = await renderJourney(buildFlaggedOverview());
  expect(await screen.findByText('Contains Beeswax')).toBeOnTheScreen();

  await pressButton(user, /Light Mask/);

  expect(screen).toHavePathname('/products/swap');
});

test('without a hair profile, a flagged product offers the scan', async () => {
  await renderJourney(
    buildFlaggedOverview({
      product: buildProductSummary({ match: null }),
      replacement: null,
    })
  );

  expect(await screen.findByText('Scan my hair')).toBeOnTheScreen();
});

test('a shelf with an unrecognized label is not called a fit', async () => {
  const product = buildProductSummary({ isFullyRecognized: false });

  await renderJourney(buildJourneyOverview(), {
    'GET /shelf': buildShelf([buildShelfItem({ product })]),
  });

  expect(await screen.findByText(/that we don't recognise/)).toBeOnTheScreen();
});

test('the avoid list leads from a reason to an ingredient', async () => {
  const { user } = await renderJourney(buildJourneyOverview());

  await pressButton(user, /Hard to wash out/);
  await pressButton(user, 'Beeswax');

  expect(screen).toHavePathname('/ingredients/beeswax');
});

test('an earlier Journey expands to its check-ins', async () => {
  const earlier = buildJourney({
    id: 'earlier',
    completedAt: '2025-05-30',
    checkIns: [buildCheckIn({ note: 'Last spring' })],
  });
  const { user } = await renderJourney(
    buildJourneyOverview({}, { earlierJourneys: [earlier] })
  );

  await pressButton(user, /30 May 2025/);

  expect(screen.getByText('Last spring')).toBeOnTheScreen();
});
