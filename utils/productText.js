import { formatMoney } from './formatMoney';

export function formatProductPrice({ priceMinor, currency }) {
  return priceMinor === null
    ? 'Not for sale'
    : formatMoney(priceMinor, currency);
}

export function isSoldOut({ priceMinor, isInStock }) {
  return priceMinor !== null && !isInStock;
}

/** Short warnings about a product summary, the most serious first. */
export function listProductWarnings(product) {
  return [
    product.isBannedInEu && 'EU-banned ingredient',
    product.hasExcludedIngredient && 'Excluded ingredient',
    product.isJourneyActive &&
      product.journeyAvoidCount > 0 &&
      'Journey conflict',
  ].filter(Boolean);
}
