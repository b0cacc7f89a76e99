import { useLocalSearchParams } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { useOrder } from '../../hooks/useOrders';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import { isOrderClosed } from '../orders/orderStatus';
import { QueryView, Screen, SkeletonList } from '../ui';
import { CheckoutSteps, STEP_COUNT } from './CheckoutSteps';
import { OrderClosed, OrderConfirmed, OrderUnpaid } from './PaymentOutcomes';

function getOutcomeComponent(order) {
  if (order.status === 'pending_payment') return OrderUnpaid;
  return isOrderClosed(order) ? OrderClosed : OrderConfirmed;
}

/** Lies beneath the payment sheet, and becomes the confirmation once the order is paid. */
export function PaymentScreen() {
  const { orderId } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const query = useOrder(orderId);

  if (!isSignedIn) {
    return <ShopSignInScreen title='Payment' topic='orders' />;
  }
  const Outcome = query.data && getOutcomeComponent(query.data);
  const isConfirmed = Outcome === OrderConfirmed;

  return (
    <Screen
      title={isConfirmed ? 'Order confirmed' : 'Payment'}
      hasBackButton={!isConfirmed}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList count={2} height={160} />}
      >
        {order => (
          <>
            <CheckoutSteps
              currentIndex={isConfirmed ? STEP_COUNT : STEP_COUNT - 1}
            />
            <Outcome order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
