import { LOCALE } from '../config/locale';

// Constructing a formatter is slow on Hermes, and a grid formats many prices.
const formatsByCurrency = new Map();

function getCurrencyFormat(currency) {
  if (!formatsByCurrency.has(currency)) {
    formatsByCurrency.set(
      currency,
      new Intl.NumberFormat(LOCALE, { style: 'currency', currency })
    );
  }
  return formatsByCurrency.get(currency);
}

/** The number of minor-unit digits of `currency`: 2 for GBP, 0 for JPY. */
export function getCurrencyExponent(currency) {
  return getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits;
}

export function formatMoney(amountMinor, currency) {
  const amount = amountMinor / 10 ** getCurrencyExponent(currency);
  return getCurrencyFormat(currency).format(amount);
}
