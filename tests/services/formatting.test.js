import { formatDate, parseIsoDate, toIsoDate } from '../../utils/dates';
import { formatMoney } from '../../utils/formatMoney';

test.each([
  [1250, 'GBP', '£12.50'],
  [123456, 'EUR', '€1,234.56'],
  [1250, 'JPY', 'JP¥1,250'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('%i minor units of %s are %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

test('a calendar date is formatted as the same day', () => {
  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});

test('a calendar date is parsed as local midnight', () => {
  expect(parseIsoDate('2027-03-09')).toEqual(new Date(2027, 2, 9));
});

test('a late evening belongs to its local day', () => {
  expect(toIsoDate(new Date(2027, 2, 9, 23, 59))).toBe('2027-03-09');
});
