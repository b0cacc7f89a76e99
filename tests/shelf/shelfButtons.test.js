import { fireEvent, screen } from '@testing-library/react-native';

import { AddOrderToShelfButton } from '../../components/shelf/AddOrderToShelfButton';
import { SaveLabelButton } from '../../components/shelf/SaveLabelButton';
import { buildShelf, buildShelfItem } from '../support/careBuilders';
import { pressButton } from '../support/pressButton';
import { buildProduct, buildProductSummary } from '../support/productBuilders';
import { renderApp } from '../support/renderApp';

function renderProduct(shelf, options) {
  return renderApp('/products/product-1', {
    replies: {
      'GET /products/:productId': buildProduct(),
      'GET /shelf': shelf,
      'POST /shelf/items': buildShelf([buildShelfItem()]),
    },
    ...options,
  });
}

function renderElement(element, replies) {
  return renderApp('/label-check', {
    routes: { 'label-check': () => element },
    replies: { 'GET /shelf': buildShelf(), ...replies },
  });
}

describe('Product Detail', () => {
  test('"I already own this" leads a guest to sign-in', async () => {
    const { user } = await renderProduct(buildShelf(), { isGuest: true });

    await pressButton(user, 'I already own this');

    expect(screen).toHavePathname('/sign-in');
  });

  test('a product can be added unopened', async () => {
    const { api, user } = await renderProduct(buildShelf());

    await pressButton(user, 'I already own this');
    await user.press(screen.getByRole('radio', { name: 'Unopened' }));
    await pressButton(user, 'Add to shelf');

    await screen.findByRole('button', { name: 'On your shelf' });
    expect(api.getRequests('POST /shelf/items')[0].body).toEqual({
      productId: 'product-1',
      openedAt: null,
    });
  });

  test('the hint for the same category opens the shelf', async () => {
    const product = buildProductSummary({ id: 'other', name: 'Old Mask' });
    const { user } = await renderProduct(
      buildShelf([buildShelfItem({ product })], ['item-1'])
    );

    await pressButton(user, /You still have Old Mask—finish it first/);

    expect(screen).toHavePathnameWithParams('/my-hair?segment=shelf');
  });

  test('an item of another category gives no hint', async () => {
    const product = buildProductSummary({ category: 'oil' });

    await renderProduct(buildShelf([buildShelfItem({ product })], ['item-1']));

    await screen.findByRole('button', { name: 'On your shelf' });
    expect(screen.queryByText(/finish it first/)).toBeNull();
  });
});

describe('saving a label', () => {
  const SAVE_ROUTE = 'POST /shelf/private-products';

  async function openSheet() {
    const app = await renderElement(
      <SaveLabelButton labelText='Aqua' barcode='4006381333931' />,
      { [SAVE_ROUTE]: buildShelf() }
    );
    await pressButton(app.user, 'Save to my shelf');
    return app;
  }

  test('needs a name and a category', async () => {
    const { user } = await openSheet();

    await pressButton(user, 'Save product');

    expect(await screen.findByText('Enter its name.')).toBeOnTheScreen();
    expect(screen.getByText(/Choose what kind/)).toBeOnTheScreen();
  });

  test('sends the label with what the user entered', async () => {
    const { api, user } = await openSheet();

    fireEvent.changeText(screen.getByLabelText('Product name'), 'Salon mask');
    fireEvent.changeText(screen.getByLabelText('Pack size in ml'), '300');
    await pressButton(user, 'Mask');
    await pressButton(user, 'Save product');

    await screen.findByRole('button', { name: 'View on your shelf' });
    expect(api.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
      name: 'Salon mask',
      category: 'mask',
      packSizeMl: 300,
      labelText: 'Aqua',
      barcode: '4006381333931',
    });
  });
});

test('a shelved order offers the shelf instead of a second addition', async () => {
  const { user } = await renderElement(<AddOrderToShelfButton orderId='a' />, {
    'POST /shelf/deliveries': ({ body }) => buildShelf([buildShelfItem(body)]),
  });

  await pressButton(user, 'Put these on my shelf');

  expect(await screen.findByText('View on your shelf')).toBeOnTheScreen();
});
