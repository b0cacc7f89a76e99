import { router } from 'expo-router';
import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useAddresses } from '../../hooks/useAddresses';
import { useQuote } from '../../hooks/useCart';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyCart } from '../cart/EmptyCart';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import {
  EmptyState,
  FormScreen,
  Notice,
  QueryView,
  Section,
  SkeletonList,
} from '../ui';
import { AddressChoice } from './AddressChoice';
import { CheckoutSteps } from './CheckoutSteps';
import { PayButton } from './PayButton';
import { PurchaseSummary } from './PurchaseSummary';

const returnToCart = () => router.dismissTo('/cart');

function describeDeliveryTime({ minDays, maxDays }) {
  const range = minDays === maxDays ? minDays : `${minDays}–${maxDays}`;
  return `${range} working ${maxDays === 1 ? 'day' : 'days'}`;
}

export function CheckoutScreen() {
  const { isSignedIn } = useAuth();
  const isOnline = useIsOnline();
  const [chosenAddressId, setChosenAddressId] = useState(null);
  const addressesQuery = useAddresses();
  const addresses = addressesQuery.data;
  const addressId = (
    addresses?.find(({ id }) => id === chosenAddressId) ?? addresses?.[0]
  )?.id;
  const quoteQuery = useQuote(addressId, { enabled: Boolean(addresses) });
  const quote = quoteQuery.data;

  if (!isSignedIn) {
    return <ShopSignInScreen title='Checkout' topic='cart' />;
  }
  if (
    !addresses ||
    !quote?.isPaymentAvailable ||
    quote.cart.lines.length === 0
  ) {
    return (
      <FormScreen title='Checkout'>
        <QueryView
          query={addresses ? quoteQuery : addressesQuery}
          skeleton={<SkeletonList count={3} height={140} />}
        >
          {({ isPaymentAvailable }) =>
            isPaymentAvailable ? <EmptyCart /> : <CheckoutUnavailable />
          }
        </QueryView>
      </FormScreen>
    );
  }

  const { cart, shipping, totalMinor } = quote;
  // While another address is being quoted, the previous quote stays on screen.
  const isQuoteCurrent = !quoteQuery.isPlaceholderData;
  const isPayable =
    isOnline && isQuoteCurrent && cart.canCheckOut && shipping !== null;

  return (
    <FormScreen
      title='Checkout'
      actionBar={
        <PayButton
          addressId={addressId}
          totalMinor={totalMinor}
          currency={cart.currency}
          disabled={!isPayable}
        />
      }
    >
      <CheckoutSteps currentIndex={1} />
      {cart.lines
        .filter(line => line.stockProblem)
        .map(({ product, stockProblem }) => (
          <Notice
            key={product.id}
            tone='caution'
            title={stockProblem}
            message={product.name}
            actionLabel='Update your cart'
            onActionPress={returnToCart}
          />
        ))}
      <AddressChoice
        addresses={addresses}
        addressId={addressId}
        onChange={setChosenAddressId}
      >
        {addressId && isQuoteCurrent && !shipping && (
          <Notice
            tone='caution'
            title="We can't ship here yet"
            message='Choose or add an address in another country to continue.'
          />
        )}
      </AddressChoice>
      <Section title='Your order'>
        <PurchaseSummary
          lines={cart.lines}
          subtotalMinor={cart.subtotalMinor}
          shippingMinor={shipping?.priceMinor ?? null}
          shippingNote={shipping && describeDeliveryTime(shipping)}
          totalMinor={totalMinor}
          currency={cart.currency}
        />
      </Section>
    </FormScreen>
  );
}

function CheckoutUnavailable() {
  return (
    <EmptyState
      illustration='cart'
      title='Checkout is unavailable'
      message="We can't take payments at the moment. Your cart is saved."
      actionLabel='Back to cart'
      onActionPress={returnToCart}
    />
  );
}
