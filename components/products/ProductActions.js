import { StyleSheet, View } from 'react-native';

import { useCompactScreen } from '../../hooks/useCompactScreen';
import { spacing } from '../../theme';
import { AddToCartButton } from '../cart/AddToCartButton';
import { OwnProductButton } from '../shelf/OwnProductButton';

/** Side by side where both labels fit, otherwise stacked. */
export function ProductActions({ product }) {
  const buttonProps = useCompactScreen() ? { size: 'small', icon: null } : {};

  return (
    <View style={styles.actions}>
      <OwnProductButton
        {...buttonProps}
        product={product}
        style={styles.button}
      />
      <AddToCartButton
        {...buttonProps}
        product={product}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
