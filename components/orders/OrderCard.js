import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/formatMoney';
import { formatCount } from '../../utils/formatText';
import { ProductImage } from '../products/ProductImage';
import { Badge, Card, Divider, Icon, Text } from '../ui';
import { STATUS_BADGES } from './orderStatus';

function describeProducts([firstItem, ...otherItems]) {
  return otherItems.length > 0
    ? `${firstItem.name} and ${otherItems.length} more`
    : firstItem.name;
}

export function OrderCard({ order }) {
  const itemCount = order.items.reduce(
    (count, item) => count + item.quantity,
    0
  );

  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)}>
      <View style={styles.row}>
        <ProductImage product={order.items[0].product} size={52} />
        <View style={styles.titles}>
          <Text variant='caption'>{`${order.number} · ${formatDate(order.createdAt)}`}</Text>
          <Text variant='label' numberOfLines={2}>
            {describeProducts(order.items)}
          </Text>
        </View>
        <Icon name='chevron-forward' size={17} color='contentTertiary' />
      </View>
      <Divider />
      <View style={[styles.row, styles.footer]}>
        <Badge {...STATUS_BADGES[order.status]} />
        <Text variant='caption'>
          {`${formatCount(itemCount, 'item')} · `}
          <Text variant='label'>
            {formatMoney(order.totalMinor, order.currency)}
          </Text>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
