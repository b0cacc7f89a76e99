import { parsePriceInput } from '../../utils/priceInput';

test.each([
  ['15', 'GBP', 1500],
  [' 19.99 ', 'GBP', 1999],
  ['19,9', 'EUR', 1990],
  ['1500', 'JPY', 1500],
  ['', 'GBP', undefined],
  ['1,500', 'GBP', NaN],
  ['.', 'GBP', NaN],
  ['-3', 'GBP', NaN],
  ['cheap', 'GBP', NaN],
])('"%s" in %s parses to %s', (text, currency, expectedAmount) => {
  expect(parsePriceInput(text, currency)).toBe(expectedAmount);
});
