import { parseMarkup, validateMarkup } from '../markupRules';

const RUPEES = { type: 'fixed', currency: 'INR' } as const;
const DINARS = { type: 'fixed', currency: 'KWD' } as const;
const PERCENT = { type: 'percent', currency: 'INR' } as const;

test.each([
  ['1,250', RUPEES, '1250'],
  ['₹ 250', RUPEES, '250'],
  ['inr 1250.5', RUPEES, '1250.5'],
  ['KWD 2.5', DINARS, '2.5'],
  ['2.5 %', PERCENT, '2.5'],
])('%j in %j is %j', (text, unit, value) => {
  expect(parseMarkup(text, unit)).toBe(value);
});

test.each([
  ['₹ 250', DINARS, 'Enter an amount in KWD, like 250 or 1,250.50.'],
  ['10%', RUPEES, 'Enter an amount in INR, like 250 or 1,250.50.'],
  ['-5', PERCENT, 'Enter a percentage, like 2.5.'],
  ['1.005', RUPEES, 'Use at most 2 decimal places.'],
  ['100.01', PERCENT, 'The most you can add is 100%.'],
  ['1000001', RUPEES, 'The most you can add is ₹10,00,000.00.'],
])('%j in %j is refused with %j', (text, unit, message) => {
  expect(validateMarkup(text, unit)).toBe(message);
});
