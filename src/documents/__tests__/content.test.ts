import { buildSampleTicket, DOCUMENT_FORMATS } from '..';
import {
  buildCoupon,
  buildPassenger,
  buildSegment,
  buildTicket,
} from '../../../dev/fixtures/builders';
import {
  buildFamilyTrip,
  buildLongHaulTrip,
  buildRoundTrip,
} from '../../../dev/fixtures/trips';
import { readText, selectElements, selectTexts } from './readDocument';

const family = buildFamilyTrip();

describe.each(DOCUMENT_FORMATS)('the %s format', format => {
  test('has a barcode for each passenger', () => {
    expect(
      selectElements(format, { ticket: family }, '.barcode svg'),
    ).toHaveLength(3);
  });

  test("prints a passenger's note once", () => {
    expect(selectTexts(format, { ticket: family }, '.note')).toEqual([
      'Note: Pram accepted at the gate.',
    ]);
  });

  describe('after an exchange', () => {
    const ticket = buildTicket({
      segments: [
        buildSegment({ flight_no: '805' }),
        buildSegment({ flight_no: '887' }),
      ],
      passengers: [
        buildPassenger({ status: 'exchanged', coupons: [buildCoupon()] }),
        buildPassenger({
          index: 1,
          replaces_ticket_number: '0981234567890',
          coupons: [buildCoupon({ segment_index: 1 })],
        }),
      ],
    });

    test('prints the new number and names the old one as replaced', () => {
      expect(readText(format, { ticket })).toContain(
        'Ticket number 098 1234567891 Replaces ticket 098 1234567890',
      );
    });

    test("prints only the new ticket's flights", () => {
      expect(readText(format, { ticket }).match(/AI \d+/g)).toEqual(['AI 887']);
    });
  });

  test.each([
    ['a stop', { stop_count: 1 }, '1 stop'],
    ['an open date', { dep: null, arr: null, flight_no: null }, 'Open date'],
    [
      'an arrival on the next day',
      { dep: '2027-01-22T22:20', arr: '2027-01-23T00:20' },
      '00:20+1',
    ],
    [
      'an unknown airport',
      { to_iata: 'QQQ', to_city: null, to_name: null },
      'QQQ',
    ],
    ['a waitlisted flight', { status: 'HL' }, 'Waitlisted'],
  ])('prints %s', (_, overrides, expected) => {
    const ticket = buildTicket({ segments: [buildSegment(overrides)] });

    expect(readText(format, { ticket })).toContain(expected);
  });

  test('claims no non-stop flight without a stop count', () => {
    expect(readText(format, {})).not.toContain('Non-stop');
  });

  test('prints layovers', () => {
    expect(readText(format, { ticket: buildLongHaulTrip(1) })).toContain(
      '3h 15m layover in Dubai',
    );
  });

  test('prints a ticket that has no segments', () => {
    expect(
      readText(format, { ticket: buildTicket({ segments: [] }) }),
    ).toContain('Total ₹4,910.00');
  });

  test("never carries the app's name", () => {
    expect(readText(format, { ticket: family })).not.toMatch(/farefold/i);
  });
});

test("the all-in-one format lists each passenger's services on a flight", () => {
  expect(
    selectTexts('all_in_one', { ticket: family }, '.services tbody tr').slice(
      0,
      3,
    ),
  ).toEqual([
    'RAO/ASHA MS 14AVegetarian Hindu (AVML)15 kgSU1YXSII',
    'RAO/KABIR MSTR 14BVegetarian Hindu (AVML)15 kgSU1YXSII',
    'RAO/MIRA MISS –Baby meal (BBML)Not includedSU1YXSII',
  ]);
});

test("a segment's seats print once when they belong to no one passenger", () => {
  const ticket = buildTicket({
    passengers: [buildPassenger(), buildPassenger({ index: 1 })],
    segments: [buildSegment({ seat: '14A, 14B' })],
  });

  expect(readText('all_in_one', { ticket }).match(/14A, 14B/g)).toHaveLength(1);
});

describe('the DGCA format', () => {
  test("prints the agency's IATA code and GSTIN", () => {
    expect(readText('dgca', {})).toContain(
      'IATA 14300000 GSTIN 07AAZCS0000A1ZT',
    );
  });

  test('prints six notices', () => {
    expect(selectTexts('dgca', { ticket: buildRoundTrip() }, 'li')).toEqual([
      'Cancellation and change charges follow the fare rules. Ask us for the refund due and its break-up.',
      'Statutory taxes and airport fees are refunded on cancellation or no-show, even on a non-refundable fare.',
      'Your rights on delay, cancellation and denied boarding are in the Passenger Charter at civilaviation.gov.in. Complaints: the airline, then airsewa.gov.in.',
      'Carry a government photo ID. One hand bag is allowed on domestic flights.',
      "Carriage is subject to the airline's conditions of carriage. On international journeys the Montreal Convention may apply and may limit the airline's liability.",
      'This is not a GST tax invoice. The airline issues the invoice for the fare.',
    ]);
  });

  test('does not refer to fare rules that the ticket lacks', () => {
    expect(selectTexts('dgca', {}, 'li')[0]).toBe(
      'Ask us for the refund due and its break-up.',
    );
  });
});

test("the sample ticket's lines add up to its total", () => {
  const ticket = buildSampleTicket('2027-01-10', 'INR');

  expect(selectTexts('separate', { ticket }, '.price td')).toEqual([
    '8,400.00',
    '340.00',
    '521.00',
    '202.00',
    '437.00',
    '100.00',
    '₹10,000.00',
  ]);
});

test("each DGCA sheet's footer names its passenger", () => {
  const notices = selectTexts('dgca', { ticket: family }, 'footer p .muted');

  expect(notices.map(notice => notice.split(' · ')[0])).toEqual(
    family.passengers.map(({ name }) => name),
  );
});
