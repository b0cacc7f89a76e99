import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { ProductImage } from './ProductImage';

/** A compact product, which opens its page. With `onPress` null it is inert. */
export function ProductRow({
  product,
  subtitle,
  trailing,
  imageSize = 64,
  onPress = () => router.push(`/products/${product.id}`),
  children,
}) {
  const isLargeText = useLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container
        style={[styles.row, styles.fill]}
        {...(onPress && { onPress })}
      >
        {!isLargeText && <ProductImage product={product} size={imageSize} />}
        <View style={[styles.details, styles.fill]}>
          {product.brand ? (
            <Text variant='caption' numberOfLines={1}>
              {product.brand}
            </Text>
          ) : null}
          <Text variant='label' numberOfLines={isLargeText ? undefined : 3}>
            {product.name}
          </Text>
          {subtitle ? <Text variant='caption'>{subtitle}</Text> : null}
          {children}
        </View>
      </Container>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  details: { gap: spacing.xxs },
});
