import { buildTripSummary } from '..';
import {
  buildCoupon,
  buildPassenger,
  buildSegment,
  buildTicket,
} from '../../../dev/fixtures/builders';
import { buildLongHaulTrip, buildRoundTrip } from '../../../dev/fixtures/trips';

test('the summary has the reference, tickets and flights, and no price', () => {
  expect(
    buildTripSummary(buildTicket(), 'Sahyadri Journeys').split('\n'),
  ).toEqual([
    'Delhi to Mumbai',
    'Booking reference: AB12CD',
    '',
    'Asha Rao, ticket 098 1234567890',
    '',
    'Fri 22 Jan 2027 · Air India AI 2993',
    '08:15 Delhi (DEL), Terminal 3',
    '10:35 Mumbai (BOM), Terminal 2',
    'Airline reference: 6TRD2P',
    '',
    'All times are local.',
    'Sahyadri Journeys',
  ]);
});

test('the summary leaves out a void ticket', () => {
  const passengers = [
    buildPassenger(),
    buildPassenger({ index: 1, name: 'RAO/KABIR', status: 'void' }),
  ];

  expect(buildTripSummary(buildTicket({ passengers }), '')).not.toContain(
    'Kabir',
  );
});

test('the summary marks an overnight arrival and the layover after it', () => {
  expect(buildTripSummary(buildLongHaulTrip(1), '')).toContain(
    '06:35 +1 London (LHR), Terminal 3\nAirline reference: 6TRD2P\n\n2h 35m layover in London',
  );
});

test('the summary flags a flight that is not confirmed', () => {
  const ticket = buildTicket({ segments: [buildSegment({ status: 'HL' })] });

  expect(buildTripSummary(ticket, '')).toContain('AI 2993 · Waitlisted');
});

test('the summary names the passengers of a flight that not all take', () => {
  const passengers = [
    buildPassenger(),
    buildPassenger({ index: 1, name: 'RAO/KABIR', coupons: [buildCoupon()] }),
  ];

  expect(
    buildTripSummary(buildRoundTrip({ passengers }), '').match(/^For .*/gm),
  ).toEqual(['For Asha Rao']);
});
