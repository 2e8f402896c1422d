import { buildImportLog } from '../../../../../dev/fake-api';
import { describeOrigin, describeOutcome } from '../importLabels';

test.each([
  ['1 ticket imported', {}],
  ['2 tickets voided', { issued_count: 0, voided_count: 2 }],
  [
    '3 tickets imported, 1 ticket refunded',
    { issued_count: 3, refunded_count: 1 },
  ],
  ['No air ticket in this file', { outcome: 'skipped' }],
  ["File couldn't be read", { outcome: 'refused' }],
] as const)('an outcome reads "%s"', (expected, overrides) => {
  expect(describeOutcome(buildImportLog(overrides))).toBe(expected);
});

test.each([
  ['K7QX2M · Amadeus\n10 Jan, 9:32 am', {}],
  [
    '12 bookings · JSON\n10 Jan, 9:32 am',
    { booking_count: 12, format: 'json' },
  ],
  ['AIR_0412.txt · Amadeus\n10 Jan, 9:32 am', { booking_count: 0, pnr: null }],
  [
    '10 Jan, 9:32 am',
    { booking_count: 0, pnr: null, format: null, file_name: '' },
  ],
] as const)('an origin reads %j', (expected, overrides) => {
  expect(describeOrigin(buildImportLog(overrides), '2027-01-10')).toBe(
    expected,
  );
});
