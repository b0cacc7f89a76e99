import { screen } from '@testing-library/react-native';

import { buildShelfItem } from '../support/careBuilders';
import { pressButton } from '../support/pressButton';
import { buildProductSummary } from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

function buildStep(overrides) {
  return {
    step: 'mask',
    category: 'mask',
    frequency: 'Once a week',
    technique: 'Work it into the ends.',
    reason: 'It adds slip.',
    tips: [],
    reviews: [],
    owned: null,
    finishFirst: null,
    recommended: null,
    ...overrides,
  };
}

function renderRoutine(steps, hasProfile = true) {
  return renderApp('/my-hair?segment=routine', {
    replies: { 'GET /routine': { hasProfile, steps } },
  });
}

test('without a profile it offers the scan', async () => {
  await renderRoutine([], false);

  expect(await screen.findByText('Scan my hair')).toBeOnTheScreen();
});

test('a step says how often, how and why', async () => {
  await renderRoutine([buildStep()]);

  expect(await screen.findByLabelText('Step 1: Deep-condition')).toBeTruthy();
  expect(screen.getByText('Once a week')).toBeOnTheScreen();
  expect(screen.getByText('Work it into the ends.')).toBeOnTheScreen();
  expect(screen.getByText(/It adds slip/)).toBeOnTheScreen();
});

test('an owned product is marked as from the shelf', async () => {
  await renderRoutine([buildStep({ owned: buildShelfItem() })]);

  expect(await screen.findByText('From your shelf')).toBeOnTheScreen();
});

test('a recommended product opens its page', async () => {
  const { user } = await renderRoutine([
    buildStep({ recommended: buildProductSummary() }),
  ]);

  await pressButton(user, /Shea Repair Mask/);

  expect(screen).toHavePathname('/products/product-1');
});

test('a Journey conflict that is still to be finished leads to its replacement', async () => {
  const product = buildProductSummary({
    isJourneyActive: true,
    journeyAvoidCount: 1,
  });
  const { user } = await renderRoutine([
    buildStep({ finishFirst: buildShelfItem({ product }) }),
  ]);

  await pressButton(user, 'See a replacement');

  expect(screen).toHavePathname('/journey');
});

test('unreviewed advice says so', async () => {
  await renderRoutine([buildStep()]);

  expect(await screen.findByText(/Not yet reviewed/)).toBeOnTheScreen();
});

test('reviewed advice names its reviewer', async () => {
  const review = {
    reviewerName: 'Test Reviewer',
    reviewerCredential: 'MIT',
    reviewedOn: '2025-03-01',
  };

  await renderRoutine([buildStep({ reviews: [review] })]);

  expect(await screen.findByText(/Reviewed by Test Reviewer/)).toBeTruthy();
  expect(screen.queryByText(/Not yet reviewed/)).toBeNull();
});
