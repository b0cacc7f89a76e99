import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Skeleton } from '../ui';

export function ProductCardSkeleton({ style }) {
  return (
    <Card style={[styles.card, style]}>
      <Skeleton width='100%' radius={0} style={styles.image} />
      <View style={styles.details}>
        <Skeleton width='45%' height={12} />
        <Skeleton width='90%' height={14} />
        <Skeleton width='35%' height={16} style={styles.price} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  image: { aspectRatio: 1 },
  details: { gap: spacing.sm, padding: spacing.md },
  price: { marginTop: spacing.xl },
});
