import { buildSegment } from '../../../dev/fixtures/builders';
import {
  calculateGroundMinutes,
  formatDayMarker,
  formatDuration,
  formatFlightDate,
  formatFlightTime,
} from '../flightTimes';

test.each([
  ['2027-02-10T00:05', 'Wed 10 Feb 2027', '00:05'],
  ['2027-02-10T23:55', 'Wed 10 Feb 2027', '23:55'],
])('the local time %s is printed as it is', (localTime, date, time) => {
  expect([formatFlightDate(localTime), formatFlightTime(localTime)]).toEqual([
    date,
    time,
  ]);
});

test('an open segment has an open date', () => {
  expect(formatFlightDate(null)).toBe('Open date');
});

test.each([
  [45, '45m'],
  [120, '2h'],
  [260, '4h 20m'],
  [786, '13h 6m'],
])('formatDuration formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2024-11-09T19:53', '2024-11-09T18:59', null],
  ['2027-01-22T22:20', '2027-01-23T00:20', '+1'],
  ['2026-12-31T23:00', '2027-01-02T06:00', '+2'],
  ['2027-03-01T00:30', '2027-02-28T17:00', '-1'],
  [null, null, null],
])('the day marker from %s to %s is %s', (dep, arr, expected) => {
  expect(formatDayMarker(buildSegment({ dep, arr }))).toBe(expected);
});

test('ground time counts a daylight saving change', () => {
  const arriving = buildSegment({
    arr: '2027-03-27T22:00',
    arr_utc: '2027-03-27T22:00:00Z',
  });
  const departing = buildSegment({
    dep: '2027-03-28T07:00',
    dep_utc: '2027-03-28T06:00:00Z',
  });

  expect(calculateGroundMinutes(arriving, departing)).toBe(480);
});

test('ground time at an unknown airport follows its local clock', () => {
  const arriving = buildSegment({ arr: '2027-03-27T22:00' });
  const departing = buildSegment({ dep: '2027-03-28T07:00' });

  expect(calculateGroundMinutes(arriving, departing)).toBe(540);
});
