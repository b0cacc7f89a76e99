import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { spacing } from '../../theme';
import {
  formatProductPrice,
  isSoldOut,
  listProductWarnings,
} from '../../utils/productText';
import { Badge, Card, Text } from '../ui';
import { describeMatch, MatchRing } from '../visuals';
import { ProductImage } from './ProductImage';

function describeProduct(product) {
  return [
    product.name,
    product.brand,
    formatProductPrice(product),
    isSoldOut(product) && 'Out of stock',
    product.match && describeMatch(product.match),
    ...listProductWarnings(product),
  ]
    .filter(Boolean)
    .join(', ');
}

export const ProductCard = memo(function ProductCard({ product, style }) {
  const isLargeText = useLargeText();
  const { match } = product;

  return (
    <Card
      role='link'
      aria-label={describeProduct(product)}
      onPress={() => router.push(`/products/${product.id}`)}
      style={[styles.card, style]}
    >
      <ProductImage product={product} />
      <View style={styles.details}>
        <Text variant='caption' numberOfLines={1}>
          {product.brand}
        </Text>
        <Text
          variant='label'
          numberOfLines={isLargeText ? 4 : 2}
          style={styles.name}
        >
          {product.name}
        </Text>
        <View style={styles.footer}>
          <View style={styles.price}>
            <Text
              variant={product.priceMinor === null ? 'caption' : 'bodyStrong'}
            >
              {formatProductPrice(product)}
            </Text>
            {isSoldOut(product) && <Text variant='micro'>Out of stock</Text>}
          </View>
          {match && (
            <MatchRing
              score={match.score}
              isLowerConfidence={match.isLowerConfidence}
            />
          )}
        </View>
      </View>
      <View style={styles.warnings}>
        {listProductWarnings(product).map(warning => (
          <Badge key={warning} tone='critical' label={warning} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  details: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
  name: { flexGrow: 1, minHeight: 36 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  price: { flex: 1 },
  warnings: {
    position: 'absolute',
    top: spacing.inline,
    left: spacing.inline,
    right: spacing.inline,
    gap: spacing.xs,
  },
});
