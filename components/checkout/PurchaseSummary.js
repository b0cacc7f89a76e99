import { formatMoney } from '../../utils/formatMoney';
import { ProductRow } from '../products/ProductRow';
import { Card, Divider, Text } from '../ui';
import { AmountRow } from './AmountRow';

/**
 * The lines and totals of a quote or an order. `shippingMinor` and `totalMinor`
 * are null until there is an address that we ship to.
 */
export function PurchaseSummary({
  lines,
  subtotalMinor,
  shippingMinor,
  shippingNote,
  totalMinor,
  currency,
}) {
  const formatAmount = amountMinor =>
    amountMinor === null ? '–' : formatMoney(amountMinor, currency);

  return (
    <Card>
      {lines.map(
        ({ product, quantity, priceMinor, totalMinor: lineTotalMinor }) => (
          <ProductRow
            key={product.id}
            product={product}
            imageSize={52}
            subtitle={`${quantity} × ${formatAmount(priceMinor)}`}
            trailing={
              <Text variant='label'>{formatAmount(lineTotalMinor)}</Text>
            }
          />
        )
      )}
      <Divider />
      <AmountRow label='Subtotal' value={formatAmount(subtotalMinor)} />
      <AmountRow
        label='Shipping'
        note={shippingNote}
        value={shippingMinor === 0 ? 'Free' : formatAmount(shippingMinor)}
      />
      <Divider />
      <AmountRow label='Total' value={formatAmount(totalMinor)} isEmphasized />
      <Text variant='caption'>
        Import duties and taxes aren&apos;t included. Your carrier may collect
        them on delivery.
      </Text>
    </Card>
  );
}
