import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { getPaymentPath, useOrder, usePayOrder } from '../../hooks/useOrders';
import { spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { AddressLines } from '../addresses/AddressLines';
import { CardSkeletons } from '../cart/CardSkeletons';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import { PurchaseSummary } from '../checkout/PurchaseSummary';
import { AddOrderToShelfButton } from '../shelf/AddOrderToShelfButton';
import {
  Badge,
  Button,
  Card,
  IconTile,
  Notice,
  QueryView,
  Screen,
  Section,
  Text,
} from '../ui';
import { CancelOrderButton } from './CancelOrderButton';
import { STATUS_BADGES } from './orderStatus';
import { OrderTracker } from './OrderTracker';
import { RefundNotice } from './RefundNotice';

export function OrderScreen() {
  const { orderId } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const query = useOrder(orderId);

  if (!isSignedIn) {
    return <ShopSignInScreen title='Order' topic='orders' />;
  }
  return (
    <Screen
      title='Order'
      onRefresh={query.refetch}
      actionBar={renderMainAction(query.data)}
    >
      <QueryView
        query={query}
        skeleton={<CardSkeletons count={4} imageSize={52} />}
      >
        {order => <OrderDetails order={order} />}
      </QueryView>
    </Screen>
  );
}

function renderMainAction(order) {
  if (order?.status === 'delivered') {
    return <AddOrderToShelfButton orderId={order.id} />;
  }
  if (order?.status === 'pending_payment' && !order.isPaymentProcessing) {
    return <ContinuePaymentButton orderId={order.id} />;
  }
  if (order?.status === 'failed') {
    return (
      <Button label='Back to cart' onPress={() => router.dismissTo('/cart')} />
    );
  }
  return null;
}

function ContinuePaymentButton({ orderId }) {
  const payOrder = usePayOrder();

  function continuePayment() {
    payOrder.mutate(orderId);
    router.replace(getPaymentPath(orderId));
  }

  return (
    <Button
      label='Continue to payment'
      isBusy={payOrder.isPending}
      onPress={continuePayment}
    />
  );
}

function OrderDetails({ order }) {
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <Text variant='overline'>{formatDate(order.createdAt)}</Text>
          <Text variant='section' role='heading' selectable>
            {order.number}
          </Text>
        </View>
        <Badge {...STATUS_BADGES[order.status]} style={styles.badge} />
      </View>
      {order.status === 'pending_payment' && (
        <Notice
          tone='information'
          icon='time-outline'
          message={
            order.isPaymentProcessing
              ? "We're waiting for your bank. There's no need to pay again."
              : `We're holding your items until ${formatTime(order.expiresAt)}.`
          }
        />
      )}
      {order.refunds.map(refund => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      <OrderTracker order={order} />
      {order.trackingNumber && (
        <Card style={styles.iconCard}>
          <IconTile icon='cube-outline' size={36} />
          <View style={styles.fill}>
            <Text variant='caption'>Tracking number</Text>
            <Text variant='bodyStrong' selectable>
              {order.trackingNumber}
            </Text>
          </View>
        </Card>
      )}
      {order.canCancel && <CancelOrderButton order={order} />}
      <Section title='Items'>
        <PurchaseSummary
          lines={order.items.map(item => ({
            ...item,
            product: { ...item.product, name: item.name, brand: item.brand },
          }))}
          subtotalMinor={order.subtotalMinor}
          shippingMinor={order.shippingMinor}
          totalMinor={order.totalMinor}
          currency={order.currency}
        />
      </Section>
      <Section title='Delivery address'>
        <Card>
          <AddressLines address={order.address} />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  fill: { flex: 1, gap: spacing.xxs },
  badge: { alignSelf: 'center', maxWidth: '55%' },
  iconCard: { flexDirection: 'row', alignItems: 'center' },
});
