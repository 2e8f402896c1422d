import {
  countDecimals,
  formatAmount,
  formatMoney,
  parseTypedAmount,
  parseTypedPercent,
} from '../money';

test.each([
  ['0', 'INR', '₹0.00'],
  ['999.5', 'INR', '₹999.50'],
  ['4910.00', 'INR', '₹4,910.00'],
  ['123456', 'INR', '₹1,23,456.00'],
  ['123456789.05', 'INR', '₹12,34,56,789.05'],
  ['-1250', 'INR', '-₹1,250.00'],
  ['1234567.8', 'USD', 'USD 1,234,567.80'],
  ['45.125', 'KWD', 'KWD 45.125'],
  ['45', 'KWD', 'KWD 45.000'],
  ['58000', 'JPY', 'JPY 58,000'],
])('formatMoney formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('formatAmount keeps decimals that the currency lacks', () => {
  expect(formatAmount('580.25', 'JPY')).toBe('580.25');
});

test('formatAmount puts no comma after a minus sign', () => {
  expect(formatAmount('-100000', 'USD')).toBe('-100,000.00');
});

test('countDecimals ignores trailing zeros', () => {
  expect(countDecimals('12.500')).toBe(1);
});

test.each([
  ['1,250', '1250'],
  ['1250.5', '1250.5'],
  ['₹ 250', '250'],
  [' ₹250 ', '250'],
  ['Rs. 250/-', '250'],
  ['INR 1,23,456.00', '123456'],
  ['123,456', '123456'],
  ['.5', '0.5'],
  ['250.', '250'],
  ['007', '7'],
])('parseTypedAmount reads "%s" as %s', (text, expected) => {
  expect(parseTypedAmount(text)).toBe(expected);
});

test.each([
  '',
  '.',
  '₹',
  '-5',
  '12,5',
  '12,50',
  '1.250,50',
  '1e3',
  '1.2.3',
  '10%',
  '$5',
  'ten',
])('parseTypedAmount refuses "%s"', text => {
  expect(parseTypedAmount(text)).toBeNull();
});

test('parseTypedPercent accepts a percent sign', () => {
  expect(parseTypedPercent('2.5 %')).toBe('2.5');
});

test('parseTypedPercent refuses a rupee amount', () => {
  expect(parseTypedPercent('₹ 25')).toBeNull();
});
