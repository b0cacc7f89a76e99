import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme';
import {
  formatProductPrice,
  isSoldOut,
  listProductWarnings,
} from '../../utils/productText';
import { Card, Text } from '../ui';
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
  const styles = useStyles(createStyles);
  const { match } = product;

  return (
    <Card
      role='link'
      aria-label={describeProduct(product)}
      onPress={() => router.push(`/products/${product.id}`)}
      style={[styles.card, style]}
    >
      <View>
        <ProductImage product={product} />
        <View style={styles.warnings}>
          {listProductWarnings(product).map(warning => (
            <Text
              key={warning}
              variant='micro'
              color='contentOnFill'
              align='center'
              style={styles.warning}
            >
              {warning}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.details}>
        <Text variant='caption' numberOfLines={1}>
          {product.brand}
        </Text>
        <Text variant='label' numberOfLines={3} style={styles.name}>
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
    </Card>
  );
});

const createStyles = ({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  details: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
  name: { minHeight: 36 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.xs,
  },
  price: { flex: 1 },
  warnings: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.statusCritical,
  },
  warning: { padding: spacing.xs },
});
