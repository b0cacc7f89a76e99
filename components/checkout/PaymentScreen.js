import { useLocalSearchParams } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { useOrder } from '../../hooks/useOrders';
import { CardSkeletons } from '../cart/CardSkeletons';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import { isOrderClosed } from '../orders/orderStatus';
import { QueryView, Screen } from '../ui';
import { CheckoutSteps, STEP_COUNT } from './CheckoutSteps';
import { ConfirmationActions, OrderConfirmed } from './OrderConfirmed';
import { OrderClosed, OrderUnpaid } from './PaymentOutcomes';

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
      actionBar={isConfirmed && <ConfirmationActions orderId={orderId} />}
    >
      <QueryView
        query={query}
        skeleton={<CardSkeletons count={2} imageSize={52} />}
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
