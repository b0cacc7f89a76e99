import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useCart } from '../../hooks/useCart';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/formatMoney';
import { formatCount } from '../../utils/formatText';
import { AmountRow } from '../checkout/AmountRow';
import { CheckoutSteps } from '../checkout/CheckoutSteps';
import { Button, Notice, QueryView, Screen, Text } from '../ui';
import { CardSkeletons } from './CardSkeletons';
import { CartLine } from './CartLine';
import { EmptyCart } from './EmptyCart';
import { ShopSignInScreen } from './ShopSignInScreen';

export function CartScreen() {
  const { isSignedIn } = useAuth();
  const query = useCart({ staleTime: 0 });
  useRefetchOnFocus(query);

  if (!isSignedIn) {
    return <ShopSignInScreen title='Cart' topic='cart' />;
  }
  const hasLines = query.data?.lines.length > 0;

  return (
    <Screen
      title='Cart'
      onRefresh={query.refetch}
      actionBar={hasLines && <CartActions cart={query.data} />}
    >
      <QueryView
        query={query}
        skeleton={<CardSkeletons count={3} imageSize={80} controlHeight={44} />}
      >
        {cart => (hasLines ? <CartContents cart={cart} /> : <EmptyCart />)}
      </QueryView>
    </Screen>
  );
}

function CartContents({ cart }) {
  return (
    <>
      <CheckoutSteps currentIndex={0} />
      {cart.unpaidOrderId && (
        <Notice
          tone='information'
          title='An order is waiting for payment'
          message='Checking out again replaces it.'
          actionLabel='View order'
          onActionPress={() => router.push(`/orders/${cart.unpaidOrderId}`)}
        />
      )}
      {cart.lines.map(line => (
        <CartLine key={line.product.id} line={line} currency={cart.currency} />
      ))}
      <Text variant='caption' align='center'>
        Shipping is added at checkout.
      </Text>
    </>
  );
}

function CartActions({ cart }) {
  const isOnline = useIsOnline();

  return (
    <>
      {cart.canCheckOut ? (
        <AmountRow
          label={`Subtotal · ${formatCount(cart.itemCount, 'item')}`}
          value={formatMoney(cart.subtotalMinor, cart.currency)}
          isEmphasized
          style={styles.summary}
        />
      ) : (
        <Text variant='detail' color='statusCaution' align='center'>
          Update the marked items to continue.
        </Text>
      )}
      <Button
        label='Checkout'
        disabled={!cart.canCheckOut || !isOnline}
        onPress={() => router.push('/checkout')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.inline },
});
