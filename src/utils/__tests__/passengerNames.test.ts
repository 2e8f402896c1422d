import { formatGivenName, formatPassengerName } from '../passengerNames';

test.each([
  ['RAO/ASHA MS', 'Asha Rao'],
  ['RAO/ASHA', 'Asha Rao'],
  ['GILL/HARLEEN KAUR MRS', 'Harleen Kaur Gill'],
  ['BOSE/ANIRBAN PROF DR.', 'Anirban Bose'],
  ["D'SOUZA/ZOË", "Zoë D'Souza"],
  ['SMITH-JONES/MARY ANN', 'Mary Ann Smith-Jones'],
  ['MASTER/SHRI RAM MR', 'Shri Ram Master'],
  ['KHAN/SHAMS', 'Shams Khan'],
  ['RAO/ASHAMRS', 'Asha Rao'],
  ['RAO/DEVMR', 'Dev Rao'],
  ['RAO/PRIYAMS', 'Priya Rao'],
  ['RAO/ROHANMSTR', 'Rohan Rao'],
  ['SAID/AMR', 'Amr Said'],
  ['COLE/WILLIAMS', 'Williams Cole'],
  ['COLE/ABRAMS MR', 'Abrams Cole'],
  ['RAJESH/FNU MR', 'Rajesh'],
  ['RAJESH/MR', 'Rajesh'],
  ['Asha Rao', 'Asha Rao'],
  ['राव/आशा', 'आशा राव'],
])('formatPassengerName formats %s as %s', (name, expected) => {
  expect(formatPassengerName(name)).toBe(expected);
});

test.each([
  ['RAO/KABIR MSTR', 'Kabir'],
  ['RAJESH/FNU', 'Rajesh'],
])('formatGivenName formats %s as %s', (name, expected) => {
  expect(formatGivenName(name)).toBe(expected);
});
