import { fireEvent, screen } from '@testing-library/react-native';

import { toIsoDate } from '../../utils/dates';
import {
  buildForecast,
  buildShelf,
  buildShelfItem,
} from '../support/careBuilders';
import { replyWithError } from '../support/mockApi';
import { pressButton } from '../support/pressButton';
import { buildProductSummary } from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

const UPDATE_ROUTE = 'PATCH /shelf/items/:itemId';
const ITEM_BUTTON = /Shea Repair Mask/;
const OVERDUE_ITEM = buildShelfItem({
  forecast: buildForecast({ daysLeft: 0, isOverdue: true }),
});

function renderShelf(shelf, replies) {
  return renderApp('/my-hair?segment=shelf', {
    replies: { 'GET /shelf': shelf, [UPDATE_ROUTE]: shelf, ...replies },
  });
}

async function openEditSheet(replies) {
  const app = await renderShelf(buildShelf([buildShelfItem()]), replies);
  await pressButton(app.user, ITEM_BUTTON);
  return app;
}

async function saveChanges({ api, user }) {
  await pressButton(user, 'Save');
  await screen.findByText('Shelf updated');
  return api.getRequests(UPDATE_ROUTE)[0].body;
}

test('an empty shelf leads to the label check', async () => {
  const { user } = await renderShelf(buildShelf());

  await pressButton(user, 'Scan a barcode or label');

  expect(screen).toHavePathname('/label-check');
});

test('an opened item shows its days left and how sure that is', async () => {
  await renderShelf(buildShelf([buildShelfItem()]));

  expect(await screen.findByText('About 30 days left')).toBeOnTheScreen();
  expect(screen.getByText(/Rough estimate/)).toBeOnTheScreen();
  expect(screen.getByLabelText('About 60% left')).toBeOnTheScreen();
});

test('an unopened item has no estimate', async () => {
  const item = buildShelfItem({ openedAt: null, forecast: null });

  await renderShelf(buildShelf([item]));

  expect(await screen.findByText('Unopened')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount left unknown')).toBeOnTheScreen();
});

test('the waste hint names the categories to finish first', async () => {
  const product = buildProductSummary({ category: 'shampoo' });
  const items = [buildShelfItem({ id: 'a', product }), buildShelfItem()];

  await renderShelf(buildShelf(items, ['a', 'item-1']));

  expect(
    await screen.findByText('You still have shampoo and mask—finish them first')
  ).toBeOnTheScreen();
});

test('an item with an avoided ingredient is flagged during a Journey', async () => {
  const product = buildProductSummary({
    isJourneyActive: true,
    journeyAvoidCount: 1,
  });

  await renderShelf(buildShelf([buildShelfItem({ product })]));

  expect(await screen.findByText('Journey conflict')).toBeOnTheScreen();
});

test('a chip filters by status', async () => {
  const item = buildShelfItem({ status: 'disliked', forecast: null });
  const { user } = await renderShelf(buildShelf([item]));
  expect(await screen.findByText('Nothing in use')).toBeOnTheScreen();

  await pressButton(user, 'Disliked · 1');

  expect(screen.getByText('Shea Repair Mask')).toBeOnTheScreen();
});

test('an overdue item can be confirmed as used up', async () => {
  const app = await renderShelf(buildShelf([OVERDUE_ITEM]));

  await pressButton(app.user, 'Yes, used up');

  expect(await saveChanges(app)).toMatchObject({
    status: 'used_up',
    usedUpAt: toIsoDate(new Date()),
  });
});

test('an overdue item that is not finished gets a correction', async () => {
  const app = await renderShelf(buildShelf([OVERDUE_ITEM]));

  await pressButton(app.user, 'Not yet');

  expect(await saveChanges(app)).toMatchObject({ remainingPercent: 10 });
});

test('the amount left can be corrected', async () => {
  const app = await openEditSheet();

  await pressButton(app.user, 'Decrease amount left');

  expect(await saveChanges(app)).toMatchObject({ remainingPercent: 50 });
});

test('a new opening date is sent without a correction of the amount', async () => {
  const app = await openEditSheet();

  await pressButton(app.user, /^Opened on/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2025-02-10');

  expect(await saveChanges(app)).toEqual({
    status: 'in_use',
    openedAt: '2025-02-10',
    packSizeMl: 250,
  });
});

test('a refused date shows its message, and the sheet stays open', async () => {
  const { user } = await openEditSheet({
    [UPDATE_ROUTE]: replyWithError(422, 'validation_failed', 'Check it.', {
      fields: { openedAt: ['Choose today or an earlier date.'] },
    }),
  });

  await pressButton(user, 'Save');

  expect(
    await screen.findByText('Choose today or an earlier date.')
  ).toBeOnTheScreen();
});

test('a removed item leaves the list', async () => {
  const { user } = await openEditSheet({
    'DELETE /shelf/items/:itemId': buildShelf(),
  });

  await pressButton(user, 'Remove from shelf');
  await pressButton(user, 'Remove');

  expect(await screen.findByText('Nothing in use')).toBeOnTheScreen();
});
