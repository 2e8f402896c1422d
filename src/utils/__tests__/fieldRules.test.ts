import {
  validateEmail,
  validateNewPassword,
  validateOptionalEmail,
} from '../fieldRules';

test.each([
  'asha@agency.example',
  " d'souza+trip@mail.agency.example ",
  'ASHA@AGENCY.EXAMPLE',
])('%j is an email address', text => {
  expect(validateEmail(text)).toBe(true);
});

test.each([
  'asha',
  'asha@agency',
  'asha@agency..example',
  'asha rao@agency.example',
  'asha@agency.example,kabir@agency.example',
])('%j is not an email address', text => {
  expect(validateEmail(text)).toBe(
    'Enter an address like name@agency.example.',
  );
});

test('an optional email address may be blank', () => {
  expect(validateOptionalEmail(' ')).toBe(true);
});

test('a password of ten characters is long enough', () => {
  expect(validateNewPassword('0123456789')).toBe(true);
});

test('a password is counted in code points, as on the server', () => {
  expect(validateNewPassword('🛫🛫🛫🛫🛫')).toBe('Use at least 10 characters.');
});
