import { router } from 'expo-router';
import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useAddresses } from '../../hooks/useAddresses';
import { useQuote } from '../../hooks/useCart';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyCart } from '../cart/EmptyCart';
import { CardSkeletons } from '../cart/CardSkeletons';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import {
  Button,
  EmptyState,
  FormScreen,
  Notice,
  QueryView,
  Section,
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
          skeleton={<CardSkeletons count={4} imageSize={52} />}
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

  function addAddress() {
    // Without a choice, the newest address is used.
    setChosenAddressId(null);
    router.push('/addresses/new');
  }

  return (
    <FormScreen
      title='Checkout'
      actionBar={
        addressId ? (
          <>
            {isQuoteCurrent && !shipping && (
              <Notice
                tone='caution'
                title="We can't ship here yet"
                message='Choose another address.'
              />
            )}
            <PayButton
              addressId={addressId}
              totalMinor={totalMinor}
              currency={cart.currency}
              disabled={!isPayable}
            />
          </>
        ) : (
          <Button
            label='Add a delivery address'
            icon='location-outline'
            onPress={addAddress}
          />
        )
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
      {addressId && (
        <AddressChoice
          addresses={addresses}
          addressId={addressId}
          onChange={setChosenAddressId}
          onAddPress={addAddress}
        />
      )}
      <Section title='Your order'>
        <PurchaseSummary
          lines={cart.lines}
          subtotalMinor={cart.subtotalMinor}
          shippingMinor={shipping?.priceMinor ?? null}
          shippingNote={
            shipping
              ? describeDeliveryTime(shipping)
              : 'Depends on your address'
          }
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
