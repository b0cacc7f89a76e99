import { screen } from '@testing-library/react-native';

import { replyNever, replyTimeout, replyWithError } from '../support/mockApi';
import { advanceTime, emitSocketEvent, renderApp } from '../support/renderApp';
import {
  createCart,
  createOrder,
  createQuote,
  LONDON_ADDRESS,
  SHORT_CART,
} from './shopReplies';

const PAGE_URL = 'https://pay.test/page-1';
const REFRESH_ROUTE = 'POST /orders/:orderId/refresh';
const ICELAND_ADDRESS = {
  ...LONDON_ADDRESS,
  id: 'address-is',
  name: 'Sigrún',
  country: 'IS',
};

const findButton = name => screen.findByRole('button', { name });
const findPayButton = () => findButton(/^Pay/);

function renderCheckout(replies, url = '/checkout') {
  return renderApp(url, {
    replies: {
      'GET /addresses': { items: [LONDON_ADDRESS, ICELAND_ADDRESS] },
      'GET /cart': createCart(),
      'GET /checkout': ({ query }) =>
        query.addressId === LONDON_ADDRESS.id
          ? createQuote()
          : createQuote({ shipping: null, totalMinor: null }),
      'POST /orders': createOrder(),
      'POST /orders/:orderId/payment': { pageUrl: PAGE_URL },
      'GET /orders/:orderId': createOrder(),
      [REFRESH_ROUTE]: createOrder(),
      ...replies,
    },
  });
}

describe('Checkout', () => {
  test('shows shipping, the total and that duties are extra', async () => {
    await renderCheckout();

    expect(await findButton('Pay €28.90')).toBeEnabled();
    expect(screen.getByText('2–4 working days')).toBeOnTheScreen();
    expect(
      screen.getByText(/Import duties and taxes aren't included/)
    ).toBeOnTheScreen();
  });

  test('an address without a rate disables payment', async () => {
    const { user } = await renderCheckout();

    await user.press(await screen.findByRole('radio', { name: 'Sigrún' }));

    expect(await screen.findByText("We can't ship here yet")).toBeOnTheScreen();
    expect(await findPayButton()).toBeDisabled();
  });

  test("the previous address's total cannot be paid while the new one loads", async () => {
    const { api, user } = await renderCheckout();
    await findButton('Pay €28.90');
    api.setReplies({ 'GET /checkout': replyNever() });

    await user.press(screen.getByRole('radio', { name: 'Sigrún' }));

    expect(await findPayButton()).toBeDisabled();
  });

  test('without an address it asks for one', async () => {
    const { user } = await renderCheckout({ 'GET /addresses': { items: [] } });

    await user.press(await findButton('Add a delivery address'));

    expect(screen).toHavePathname('/addresses/new');
  });

  test('without a gateway it is unavailable', async () => {
    await renderCheckout({
      'GET /checkout': createQuote({ isPaymentAvailable: false }),
    });

    expect(
      await screen.findByText('Checkout is unavailable')
    ).toBeOnTheScreen();
  });

  test('stock that sold out during checkout blocks payment', async () => {
    const { api, user } = await renderCheckout();
    const payButton = await findButton('Pay €28.90');
    api.setReplies({
      'POST /orders': replyWithError(
        409,
        'insufficient_stock',
        'Only 3 available'
      ),
      'GET /checkout': createQuote({ cart: SHORT_CART }),
    });

    await user.press(payButton);

    expect(await findButton('Update your cart')).toBeOnTheScreen();
    expect(await findPayButton()).toBeDisabled();
  });

  test('a changed total is paid only after confirmation', async () => {
    const { api, deviceServices, user } = await renderCheckout({
      'POST /orders': ({ body }) =>
        body.expectedTotalMinor === 3090
          ? createOrder()
          : replyWithError(409, 'total_changed', 'Changed.', {
              totalMinor: 3090,
            }),
    });

    await user.press(await findButton('Pay €28.90'));
    expect(
      await screen.findByText(/It was €28.90 and is now €30.90/)
    ).toBeOnTheScreen();
    expect(deviceServices.openBrowserSheet).not.toHaveBeenCalled();
    await user.press(await findButton('Confirm €30.90'));

    await screen.findByText('No payment yet');
    expect(api.getRequests('POST /orders')).toHaveLength(2);
  });

  test('a retry after a timeout repeats the idempotency key', async () => {
    const { api, user } = await renderCheckout({
      'POST /orders': replyTimeout(),
    });
    await user.press(await findButton('Pay €28.90'));
    await screen.findByText('That took too long. Please try again.');

    await user.press(await findButton('Pay €28.90'));

    const keys = api
      .getRequests('POST /orders')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

describe('Payment', () => {
  test('opens the page in the sheet and returns to the payment screen', async () => {
    const { deviceServices, user } = await renderCheckout();
    deviceServices.openBrowserSheet.mockReturnValue(new Promise(() => {}));

    await user.press(await findButton('Pay €28.90'));

    expect(
      await screen.findByText('Waiting for your payment')
    ).toBeOnTheScreen();
    expect(deviceServices.openBrowserSheet.mock.calls).toEqual([
      [PAGE_URL, expect.stringContaining('orders/order-1/payment')],
    ]);
  });

  test('a paid order is confirmed with its number', async () => {
    const { user } = await renderCheckout({
      [REFRESH_ROUTE]: createOrder(['payment_succeeded']),
      'GET /orders/:orderId': createOrder(['payment_succeeded']),
    });

    await user.press(await findButton('Pay €28.90'));

    expect(await screen.findByText('TW-10001')).toBeOnTheScreen();
  });

  test('a decline leads back to the cart', async () => {
    const { user } = await renderCheckout({
      [REFRESH_ROUTE]: createOrder(['payment_declined']),
      'GET /orders/:orderId': createOrder(['payment_declined']),
    });
    await user.press(await findButton('Pay €28.90'));
    await screen.findByText('Payment declined');

    await user.press(await findButton('Back to cart'));

    expect(await screen.findByText('Subtotal · 2 items')).toBeOnTheScreen();
  });

  test('after the sheet is closed, continuing pays the same order', async () => {
    const { api, deviceServices, user } = await renderCheckout();
    await user.press(await findButton('Pay €28.90'));

    await user.press(await findButton('Continue to payment'));

    await screen.findByText('No payment yet');
    expect(deviceServices.openBrowserSheet).toHaveBeenCalledTimes(2);
    expect(api.getRequests('POST /orders')).toHaveLength(1);
  });

  test('a page that fails to open says why and can be retried', async () => {
    const { user } = await renderCheckout({
      'POST /orders/:orderId/payment': replyWithError(
        503,
        'payment_unavailable',
        "You haven't been charged."
      ),
    });

    await user.press(await findButton('Pay €28.90'));

    expect(
      await screen.findByText("You haven't been charged.")
    ).toBeOnTheScreen();
    expect(await findButton('Continue to payment')).toBeEnabled();
  });

  test("the return link's own status confirms nothing", async () => {
    await renderCheckout({}, '/orders/order-1/payment?status=succeeded');

    expect(await screen.findByText('No payment yet')).toBeOnTheScreen();
  });

  test('an app restarted by the return link asks the processor until it has the result', async () => {
    await renderCheckout(
      { [REFRESH_ROUTE]: createOrder(['payment_succeeded']) },
      '/orders/order-1/payment'
    );
    await screen.findByText('No payment yet');

    await advanceTime(10_000);

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  test('a payment that is with the bank cannot be repeated, and confirms live', async () => {
    const { api } = await renderCheckout(
      {
        'GET /orders/:orderId': createOrder([], { isPaymentProcessing: true }),
      },
      '/orders/order-1/payment'
    );
    await screen.findByText('Waiting for your bank');
    expect(screen.queryByText('Continue to payment')).toBeNull();

    api.setReplies({ [REFRESH_ROUTE]: createOrder(['payment_succeeded']) });
    await emitSocketEvent('order_updated', { orderId: 'order-1' });

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });
});
