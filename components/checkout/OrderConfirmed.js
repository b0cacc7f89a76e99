import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/formatMoney';
import { playSuccessHaptic } from '../../utils/haptics';
import { resetToRoute } from '../../utils/navigation';
import { AddressLines } from '../addresses/AddressLines';
import { ProductImage } from '../products/ProductImage';
import { Button, Card, Divider, FadeIn, PageHeading, Text } from '../ui';
import { OutcomeDisc } from './OutcomeDisc';
import { showOrder } from './PaymentOutcomes';

export function OrderConfirmed({ order }) {
  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.hero}>
        <OutcomeDisc outcome='success' icon='checkmark' />
        <PageHeading
          title='Thank you'
          description="We're getting your order ready."
          align='center'
        />
      </View>
      <FadeIn>
        <Card>
          <View accessible style={styles.row}>
            <ProductImage product={order.items[0].product} size={36} />
            <View style={styles.fill}>
              <Text variant='caption'>Order number</Text>
              <Text variant='bodyStrong' selectable>
                {order.number}
              </Text>
            </View>
            <View>
              <Text variant='caption' align='right'>
                Paid
              </Text>
              <Text variant='bodyStrong'>
                {formatMoney(order.totalMinor, order.currency)}
              </Text>
            </View>
          </View>
          <Divider />
          <AddressLines address={order.address} separator=', ' />
        </Card>
      </FadeIn>
      {order.canCancel && (
        <Text variant='caption' align='center'>
          {`Changed your mind? You can cancel until ${formatTime(order.cancellableUntil)}.`}
        </Text>
      )}
    </View>
  );
}

export function ConfirmationActions({ orderId }) {
  return (
    <>
      <Button label='View order' onPress={() => showOrder(orderId)} />
      <Button
        variant='tertiary'
        label='Keep browsing'
        onPress={() => resetToRoute('/catalog')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.cardGap },
  hero: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
