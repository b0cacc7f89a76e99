import { getCurrencyExponent } from './formatMoney';

/**
 * Converts a typed price, with a decimal point or comma, to minor units.
 * Returns undefined for blank `text` and NaN for anything else that is no price.
 */
export function parsePriceInput(text, currency) {
  const price = text.trim().replace(',', '.');
  if (price === '') return undefined;

  const exponent = getCurrencyExponent(currency);
  const pattern = new RegExp(`^\\d{0,6}(\\.\\d{0,${exponent}})?$`);
  return pattern.test(price) ? Math.round(Number(price) * 10 ** exponent) : NaN;
}

export function formatPriceInput(amountMinor, currency) {
  if (amountMinor === undefined) return '';
  return String(amountMinor / 10 ** getCurrencyExponent(currency));
}
