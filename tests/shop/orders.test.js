import { screen } from '@testing-library/react-native';

import { replyWithError } from '../support/mockApi';
import { advanceTime, emitSocketEvent, renderApp } from '../support/renderApp';
import { createOrder } from './shopReplies';

const PAID_ORDER = createOrder(['payment_succeeded']);
const SHIPPED_ORDER = createOrder(['payment_succeeded', 'shipped'], {
  trackingNumber: 'RR123GB',
});
const ORDER_ROUTE = 'GET /orders/:orderId';

const findButton = name => screen.findByRole('button', { name });

function renderOrder(order, replies) {
  return renderApp('/orders/order-1', {
    replies: { [ORDER_ROUTE]: order, ...replies },
  });
}

describe('Orders', () => {
  test('a card shows status and total, and opens its order', async () => {
    const { user } = await renderApp('/orders', {
      replies: { 'GET /orders': { items: [SHIPPED_ORDER], nextCursor: null } },
    });
    expect(await screen.findByText('2 items · €28.90')).toBeOnTheScreen();

    await user.press(screen.getByText('Shipped'));

    expect(screen).toHavePathname('/orders/order-1');
  });

  test('an empty list invites browsing', async () => {
    await renderApp('/orders', {
      replies: { 'GET /orders': { items: [], nextCursor: null } },
    });

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });
});

describe('Order', () => {
  test.each(['order_updated', 'connect'])(
    'the timeline moves on the socket event %s',
    async eventName => {
      const { api } = await renderOrder(PAID_ORDER);
      await screen.findByText('Dispatch');

      api.setReplies({ [ORDER_ROUTE]: SHIPPED_ORDER });
      await emitSocketEvent(eventName, { orderId: 'order-1' });

      expect(await screen.findByText('On its way')).toBeOnTheScreen();
      expect(screen.getByText('RR123GB')).toBeOnTheScreen();
    }
  );

  test('a failure ends the timeline', async () => {
    await renderOrder(createOrder(['expired']));

    expect(await screen.findByText('Time to pay ran out')).toBeOnTheScreen();
    expect(screen.queryByText('Dispatch')).toBeNull();
  });

  test('cancelling asks first, then shows the refund', async () => {
    const refund = {
      id: 'refund-1',
      status: 'pending',
      amountMinor: 2890,
      currency: 'EUR',
    };
    const cancelledOrder = createOrder(['payment_succeeded', 'cancelled'], {
      refunds: [refund],
    });
    const { api, user } = await renderOrder(PAID_ORDER, {
      'POST /orders/:orderId/cancel': cancelledOrder,
    });

    await user.press(await findButton('Cancel order'));
    expect(api.getRequests('POST /orders/:orderId/cancel')).toEqual([]);
    api.setReplies({ [ORDER_ROUTE]: cancelledOrder });
    await user.press(await findButton('Yes, cancel it'));

    expect(await screen.findByText('Refunding €28.90')).toBeOnTheScreen();
  });

  test('a cancellation that comes too late says why and shows the new status', async () => {
    const message = 'This order has already been shipped.';
    const { api, user } = await renderOrder(PAID_ORDER, {
      'POST /orders/:orderId/cancel': replyWithError(
        409,
        'invalid_order_status',
        message
      ),
    });
    await user.press(await findButton('Cancel order'));
    api.setReplies({ [ORDER_ROUTE]: SHIPPED_ORDER });

    await user.press(await findButton('Yes, cancel it'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await screen.findByText('On its way')).toBeOnTheScreen();
  });

  test('Cancel disappears when its hour ends', async () => {
    const { api } = await renderOrder(PAID_ORDER);
    await findButton('Cancel order');

    api.setReplies({ [ORDER_ROUTE]: { ...PAID_ORDER, canCancel: false } });
    await advanceTime(61_000);

    expect(screen.queryByText('Cancel order')).toBeNull();
  });

  test('a failed order leads back to the cart', async () => {
    const { user } = await renderOrder(createOrder(['payment_declined']));

    await user.press(await findButton('Back to cart'));

    expect(screen).toHavePathname('/cart');
  });

  test('an unpaid order can be paid', async () => {
    const { deviceServices, user } = await renderOrder(createOrder(), {
      'POST /orders/:orderId/payment': { pageUrl: 'https://pay.test/page-1' },
      'POST /orders/:orderId/refresh': createOrder(),
    });

    await user.press(await findButton('Continue to payment'));

    await screen.findByText('No payment yet');
    expect(deviceServices.openBrowserSheet).toHaveBeenCalledTimes(1);
  });

  test('a delivered order offers to put its products on the shelf', async () => {
    await renderOrder(
      createOrder(['payment_succeeded', 'shipped', 'delivered'])
    );

    expect(await findButton('Put these on my shelf')).toBeOnTheScreen();
  });
});
