import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AddToCartButton } from '../cart/AddToCartButton';
import { OwnProductButton } from '../shelf/OwnProductButton';

/** Side by side where both labels fit, otherwise stacked. */
export function ProductActions({ product }) {
  return (
    <View style={styles.actions}>
      <OwnProductButton product={product} style={styles.button} />
      <AddToCartButton product={product} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
