import { StyleSheet, View } from 'react-native';

import {
  MAXIMUM_QUANTITY,
  useRemoveFromCart,
  useSetCartQuantity,
} from '../../hooks/useCart';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/formatMoney';
import { ProductRow } from '../products/ProductRow';
import { Card, IconButton, Notice, showErrorToast, Stepper, Text } from '../ui';

function describeUnit({ product, priceMinor }, currency) {
  const size = product.packSizeMl && `${product.packSizeMl} ml`;
  const price = priceMinor && `${formatMoney(priceMinor, currency)} each`;
  return [size, price].filter(Boolean).join(' · ');
}

export function CartLine({ line, currency }) {
  const { product, availableQuantity, stockProblem } = line;
  const setQuantity = useSetCartQuantity(product.id);
  const removeLine = useRemoveFromCart(product.id);

  const changeQuantity = quantity =>
    setQuantity.mutate(quantity, { onError: showErrorToast });
  const removeProduct = () =>
    removeLine.mutate(undefined, { onError: showErrorToast });

  return (
    <Card style={removeLine.isPending && styles.removing}>
      <ProductRow
        product={product}
        imageSize={80}
        subtitle={describeUnit(line, currency)}
        trailing={
          <IconButton
            icon='trash-outline'
            label={`Remove ${product.name}`}
            variant='plain'
            color='contentTertiary'
            onPress={removeProduct}
            style={styles.removeButton}
          />
        }
      />
      {availableQuantity > 0 && (
        <View style={styles.quantityRow}>
          <Stepper
            label={`quantity of ${product.name}`}
            value={
              setQuantity.isPending ? setQuantity.variables : line.quantity
            }
            minimum={1}
            maximum={MAXIMUM_QUANTITY}
            onChange={changeQuantity}
          />
          <Text variant='bodyStrong'>
            {formatMoney(line.totalMinor, currency)}
          </Text>
        </View>
      )}
      {stockProblem && (
        <Notice
          tone='caution'
          title={stockProblem}
          actionLabel={
            availableQuantity > 0
              ? `Change to ${availableQuantity}`
              : 'Remove from cart'
          }
          onActionPress={
            availableQuantity > 0
              ? () => changeQuantity(availableQuantity)
              : removeProduct
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  removing: { opacity: 0.45 },
  removeButton: { alignSelf: 'flex-start', margin: -spacing.compact },
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
