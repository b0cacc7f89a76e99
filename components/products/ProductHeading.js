import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { formatProductPrice, isSoldOut } from '../../utils/productText';
import { Badge, Text } from '../ui';
import { ProductImage } from './ProductImage';

/** Short enough that the name and the match start on the first screenful. */
export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * 0.32);
}

export function ProductHeading({ product }) {
  const { brand, name, packSizeMl, priceMinor, isPrivate } = product;

  return (
    <View style={styles.heading}>
      <ProductImage
        product={product}
        height={useHeroHeight()}
        style={styles.image}
      />
      {brand ? <Text variant='overline'>{brand}</Text> : null}
      <Text variant='title' role='heading'>
        {name}
      </Text>
      <View style={styles.facts}>
        {priceMinor === null ? (
          <Badge
            label={isPrivate ? 'Only you can see this' : 'Not for sale here'}
            style={styles.badge}
          />
        ) : (
          <Text variant='section'>{formatProductPrice(product)}</Text>
        )}
        {packSizeMl ? (
          <Text
            variant='detail'
            color='contentTertiary'
          >{`${packSizeMl} ml`}</Text>
        ) : null}
        {isSoldOut(product) && (
          <Badge tone='caution' label='Out of stock' style={styles.badge} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  image: { marginBottom: spacing.cardGap, borderRadius: radii.sheet },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.compact,
  },
  badge: { alignSelf: 'center' },
});
