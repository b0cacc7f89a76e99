import { LOCALE } from '../config/locale';
import { formatMoney } from './formatMoney';

export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  return `${count.toLocaleString(LOCALE)} ${count === 1 ? noun : pluralNoun}`;
}

/** Joins words as in "a, b and c". */
export function formatList(words) {
  if (words.length <= 1) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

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
