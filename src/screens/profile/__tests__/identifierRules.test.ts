import {
  validateOptionalGstin,
  validateOptionalIataCode,
  validatePccCode,
} from '../identifierRules';

test.each(['7K2', 'DEL1A2B00', ' del1a2b '])('PCC "%s" is valid', text => {
  expect(validatePccCode(text)).toBe(true);
});

test.each(['', '7K', 'DEL1A2B000', 'DEL/1A'])('PCC "%s" is invalid', text => {
  expect(validatePccCode(text)).toBe('Enter 3 to 9 letters and digits.');
});

test.each(['', ' ', '1430000', '14-3 0000 0'])(
  'IATA code "%s" is valid',
  text => {
    expect(validateOptionalIataCode(text)).toBe(true);
  },
);

test.each(['143000', '143000000', '14A00000'])(
  'IATA code "%s" is invalid',
  text => {
    expect(validateOptionalIataCode(text)).toBe(
      'Enter the 7 or 8 digits of your IATA code.',
    );
  },
);

test.each(['', '27AAPFU0939F1ZV', '07AAZCS0000A1ZT', '27 aapfu0939f-1zv'])(
  'GSTIN "%s" is valid',
  text => {
    expect(validateOptionalGstin(text)).toBe(true);
  },
);

test('a GSTIN of 14 characters is refused for its format', () => {
  expect(validateOptionalGstin('27AAPFU0939F1Z')).toBe(
    'Enter 15 characters, like 07AAZCS0000A1ZT.',
  );
});

test.each(['27AAPFU0939F1ZO', '27AAPFU9039F1ZV'])(
  'GSTIN "%s" is refused for its checksum',
  text => {
    expect(validateOptionalGstin(text)).toMatch(
      /^One of these characters is wrong/,
    );
  },
);
