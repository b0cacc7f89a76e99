import { screen } from '@testing-library/react-native';

import { AddToCartButton } from '../../components/cart/AddToCartButton';
import { CartButton } from '../../components/cart/CartButton';
import { replyWithError } from '../support/mockApi';
import { renderApp, setNetworkConnected } from '../support/renderApp';
import { createCart, EMPTY_CART, PRODUCT, SHORT_CART } from './shopReplies';

const findButton = name => screen.findByRole('button', { name });

function renderCart(cart, replies) {
  return renderApp('/cart', {
    replies: {
      'GET /cart': cart,
      'PUT /cart/items/:productId': ({ body }) => createCart(body),
      'DELETE /cart/items/:productId': EMPTY_CART,
      ...replies,
    },
  });
}

function renderButtons(productValues, options) {
  const product = {
    ...PRODUCT,
    priceMinor: 1200,
    isInStock: true,
    ...productValues,
  };
  return renderApp('/products/product-1', {
    replies: {
      'GET /cart': EMPTY_CART,
      'POST /cart/items': createCart({ quantity: 1 }),
    },
    routes: {
      'products/[productId]': () => (
        <>
          <CartButton />
          <AddToCartButton product={product} />
        </>
      ),
    },
    ...options,
  });
}

describe('Add to cart', () => {
  test('updates the count in the header', async () => {
    const { user } = await renderButtons();

    await user.press(await findButton('Add to cart'));

    expect(await findButton('Cart, 1 item')).toBeOnTheScreen();
  });

  test('sends a guest to sign-in', async () => {
    const { api, user } = await renderButtons({}, { isGuest: true });

    await user.press(await findButton('Add to cart'));

    expect(screen).toHavePathname('/sign-in');
    expect(api.getRequests('POST /cart/items')).toEqual([]);
  });

  test('is disabled for a product that is out of stock', async () => {
    await renderButtons({ isInStock: false });

    expect(await findButton('Out of stock')).toBeDisabled();
  });

  test('is absent for a product that is not for sale', async () => {
    await renderButtons({ priceMinor: null });

    await findButton('Cart');
    expect(screen.queryByText('Add to cart')).toBeNull();
  });
});

describe('Cart', () => {
  test('a changed quantity shows the subtotal from the server', async () => {
    const { user } = await renderCart(createCart());

    await user.press(await findButton('Increase quantity of Curl Cream'));

    expect(await screen.findByText('Subtotal · 3 items')).toBeOnTheScreen();
    expect(screen.getAllByText('€36.00')).toHaveLength(2);
  });

  test.each([
    [1, 'Decrease'],
    [10, 'Increase'],
  ])('a quantity of %i disables %s', async (quantity, action) => {
    await renderCart(createCart({ quantity }));

    expect(await findButton(`${action} quantity of Curl Cream`)).toBeDisabled();
  });

  test('a failed change says so and shows the saved quantity', async () => {
    const { user } = await renderCart(createCart(), {
      'PUT /cart/items/:productId': replyWithError(
        503,
        'service_unavailable',
        'Try again soon.'
      ),
    });

    await user.press(await findButton('Increase quantity of Curl Cream'));

    expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('quantity of Curl Cream: 2')
    ).toBeOnTheScreen();
  });

  test('a short line blocks checkout until it is reduced', async () => {
    const { user } = await renderCart(SHORT_CART);
    expect(await screen.findByText('Only 3 available')).toBeOnTheScreen();
    expect(await findButton('Checkout')).toBeDisabled();

    await user.press(await findButton('Change to 3'));

    await screen.findByText('Subtotal · 3 items');
    expect(await findButton('Checkout')).toBeEnabled();
  });

  test('removing the last line shows the empty cart', async () => {
    const { user } = await renderCart(createCart());

    await user.press(await findButton('Remove Curl Cream'));

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  test('yen has no decimals', async () => {
    await renderCart(createCart({ currency: 'JPY' }));

    expect(await screen.findAllByText(/¥2,400$/)).toHaveLength(2);
  });

  test('checkout is disabled offline', async () => {
    await renderCart(createCart());
    await findButton('Checkout');

    await setNetworkConnected(false);

    expect(await findButton('Checkout')).toBeDisabled();
  });

  test('an unpaid order can be opened', async () => {
    const { user } = await renderCart(createCart({ unpaidOrderId: 'order-1' }));

    await user.press(await findButton('View order'));

    expect(screen).toHavePathname('/orders/order-1');
  });
});

test.each(['/cart', '/checkout', '/orders', '/orders/order-1', '/addresses'])(
  'a guest at %s is invited to sign in',
  async url => {
    await renderApp(url, { isGuest: true });

    expect(await findButton('Sign in')).toBeOnTheScreen();
  }
);
