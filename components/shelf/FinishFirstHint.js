import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { openShelf } from '../../utils/navigation';
import {
  CONFIDENCE_LABELS,
  describeDaysLeft,
  describeFinishFirst,
} from '../../utils/shelfText';
import { Card, Icon, Text } from '../ui';
import { ProductWarnings } from './ProductWarnings';
import { ShelfGauge } from './ShelfGauge';

export function FinishFirstHint({ item }) {
  const { forecast, product } = item;

  return (
    <Card
      accessibilityHint='Opens your shelf'
      onPress={openShelf}
      style={styles.card}
    >
      <ShelfGauge item={item} />
      <View style={styles.texts}>
        <Text variant='bodyStrong'>{describeFinishFirst([item])}</Text>
        <Text variant='caption'>
          {`${describeDaysLeft(forecast)} · ${CONFIDENCE_LABELS[forecast.confidence]}`}
        </Text>
        <ProductWarnings product={product} />
      </View>
      <Icon name='chevron-forward' size={17} color='contentTertiary' />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  texts: { flex: 1, gap: spacing.xs },
});
