import { screen } from '@testing-library/react-native';

import { replyWithError } from '../support/mockApi';
import {
  buildLabelEntry,
  buildMatch,
  buildProduct,
  buildUnrecognizedEntry,
} from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

async function renderProduct(overrides, options) {
  const app = await renderApp('/products/product-1', {
    replies: { 'GET /products/:productId': buildProduct(overrides) },
    ...options,
  });
  await screen.findByRole('heading', { name: 'Shea Repair Mask' });
  return app;
}

test('shows the match with its reasons', async () => {
  await renderProduct();

  expect(screen.getByRole('img', { name: '82% match' })).toBeOnTheScreen();
  expect(
    screen.getByLabelText('In its favour: Glycerin suits coily hair.')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Against it: Shea butter/)).toBeOnTheScreen();
});

test('a guest is led to sign-in for a match', async () => {
  const { user } = await renderProduct({ match: null }, { isGuest: true });

  await user.press(
    screen.getByRole('button', { name: 'Sign in to see your match' })
  );

  expect(screen).toHavePathname('/sign-in');
});

test('a user with no profile is offered a scan', async () => {
  await renderProduct({ match: null });

  expect(
    screen.getByRole('button', { name: 'Scan your hair to see your match' })
  ).toBeOnTheScreen();
});

test('lower confidence names the unknown features', async () => {
  await renderProduct({
    match: buildMatch({
      isLowerConfidence: true,
      unknownFeatures: ['porosity', 'density'],
    }),
  });

  expect(
    screen.getByText("We don't know your porosity and density yet.")
  ).toBeOnTheScreen();
});

test('an active Journey shows the conflict and the deduction', async () => {
  await renderProduct({
    isJourneyActive: true,
    journeyStatus: 'not_approved',
    ingredients: [
      buildLabelEntry({ displayName: 'Dimethicone', journeyAvoid: true }),
    ],
    match: buildMatch({ journeyDeductionPoints: 15 }),
  });

  expect(screen.getByText('Journey conflict')).toBeOnTheScreen();
  expect(
    screen.getByText('15 points off during your Journey, for Dimethicone.')
  ).toBeOnTheScreen();
});

test.each([
  ['isExcluded', /Contains something you exclude.*Limonene/],
  ['bannedInEu', /banned in the EU.*Limonene/],
])('a banner names the ingredient that has %s', async (flag, expectedText) => {
  await renderProduct({
    ingredients: [buildLabelEntry({ displayName: 'Limonene', [flag]: true })],
  });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('an unrecognized entry is listed as not rated, with a warning', async () => {
  await renderProduct({
    isFullyRecognized: false,
    ingredients: [buildLabelEntry(), buildUnrecognizedEntry('Moon dust')],
  });

  expect(screen.getByText('Not rated · Not recognised')).toBeOnTheScreen();
  expect(screen.getByText('Could not be fully checked')).toBeOnTheScreen();
});

test('a corrected spelling is shown as corrected', async () => {
  await renderProduct({
    ingredients: [buildLabelEntry({ rawText: 'Glycrin', isCorrected: true })],
  });

  expect(
    screen.getByText('Spelling corrected from “Glycrin”')
  ).toBeOnTheScreen();
});

test('an ingredient row opens the ingredient', async () => {
  const { user } = await renderProduct();

  await user.press(screen.getByText('Glycerin'));

  expect(screen).toHavePathname('/ingredients/glycerin');
});

test('a product with no price cannot be added to the cart', async () => {
  await renderProduct({ priceMinor: null });

  expect(screen.getByText('Not for sale here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
});

test('an imported product credits its source', async () => {
  await renderProduct({ sourceCredit: 'Open Beauty Facts (ODbL)' });

  expect(screen.getByText(/Open Beauty Facts \(ODbL\)/)).toBeOnTheScreen();
});

test('a removed product leads back to the catalog', async () => {
  await renderApp('/products/product-1', {
    replies: {
      'GET /products/:productId': replyWithError(
        404,
        'not_found',
        'Not found.'
      ),
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Browse the catalogue' })
  ).toBeOnTheScreen();
});
