import type { Texts } from '../../src/services/api/types';
import {
  buildFamilyTrip,
  buildLongHaulTrip,
  buildRoundTrip,
} from '../fixtures/trips';
import {
  buildFare,
  buildFlatFare,
  buildOverride,
  buildPassenger,
  buildSegment,
  buildSubAgency,
  buildTicket,
  type SettingsOverrides,
} from '../fixtures/builders';
import type { DocumentFixture } from '../fixtures/documentSource';
import { drawPattern, drawRoundLogo } from './images';

const IMAGE_DATA_URIS = {
  '/uploads/round': drawRoundLogo(),
  '/uploads/wide': drawPattern(1600, 100),
  '/uploads/tall': drawPattern(150, 900),
  '/uploads/banner': drawPattern(1600, 200),
};

const TEXTS = {
  address1: '12 Barakhamba Road',
  city: 'New Delhi 110001',
  phone: '+91 11 5550 0142',
  email: 'tickets@sahyadri.example',
  support_note: 'Need help? Call +91 11 5550 0142, any hour.',
  markup_prefix: 'SF',
  markup_suffix: 'DEL',
};

function repeatToLength(text: string, length: number): string {
  return text.repeat(length).slice(0, length);
}

const LONGEST_LINE = repeatToLength(
  'Sahyadri Journeys and Western Ghats Holidays ',
  200,
);

const LONGEST_TEXTS: Texts = {
  agency_name: LONGEST_LINE,
  address1: LONGEST_LINE,
  address2: LONGEST_LINE,
  city: LONGEST_LINE,
  phone: LONGEST_LINE,
  email: `${'a'.repeat(60)}@sahyadri.example`,
  website: repeatToLength('www.sahyadri.example/', 200),
  gst_label: LONGEST_LINE,
  header_text: LONGEST_LINE,
  footer_text: LONGEST_LINE,
  terms_text: repeatToLength(
    'Refunds reach the original form of payment within 14 working days. ',
    1000,
  ),
  support_note: LONGEST_LINE,
  markup_prefix: LONGEST_LINE,
  markup_suffix: LONGEST_LINE,
};

function buildBrandedFixture(
  fixture: DocumentFixture,
  { toggles, texts, ...settings }: SettingsOverrides = {},
): DocumentFixture {
  return {
    settings: {
      brand_color: '#0f5c63',
      logo_url: '/uploads/round',
      markup_value: '350.00',
      toggles: { show_markup_codes: true, ...toggles },
      texts: { ...TEXTS, ...texts },
      ...settings,
    },
    imageDataUris: IMAGE_DATA_URIS,
    ...fixture,
  };
}

const SHARED_FARE_TICKET = buildTicket({
  fare: buildFlatFare('12000.00'),
  segments: [buildSegment({ seat: '14A, 14B, 14C', meal: 'VJML' })],
  passengers: [
    buildPassenger(),
    buildPassenger({ index: 1, name: 'RAO/NIKHIL MR' }),
    buildPassenger({ index: 2, name: 'RAO/LEELA MRS', status: 'void' }),
  ],
});

const REISSUED_TICKET = buildTicket({
  segments: [
    buildSegment({
      dep: null,
      arr: null,
      flight_no: null,
      duration_minutes: null,
      status: null,
    }),
  ],
  passengers: [
    buildPassenger({ status: 'exchanged', fare: buildFare() }),
    buildPassenger({
      index: 1,
      replaces_ticket_number: '0981234567890',
      fare: buildFare({
        base: '1200.00',
        taxes: [{ code: 'XP', amount: '3000.00' }],
      }),
    }),
  ],
});

const LONGEST_TICKET = buildRoundTrip({
  fare_rules: repeatToLength(
    'Changes are allowed for a fee and any fare difference. ',
    5000,
  ),
  passengers: [
    buildPassenger({
      name: repeatToLength('VENKATANARASIMHARAJUVARIPETA/SUBRAHMANYAM ', 200),
      email: LONGEST_TEXTS.email,
      fare: buildFare(),
      override: buildOverride({ note: LONGEST_LINE }),
    }),
  ],
});

/** Invented bookings and settings that cover the layouts of every format. */
export const DOCUMENT_FIXTURES = {
  'round-trip': buildBrandedFixture({ ticket: buildRoundTrip() }),
  'default-settings': { ticket: buildRoundTrip() },
  family: buildBrandedFixture({ ticket: buildFamilyTrip() }),
  'long-haul': buildBrandedFixture(
    { ticket: buildLongHaulTrip(1) },
    { brand_color: '#9b1c2c' },
  ),
  'nine-passengers': buildBrandedFixture({ ticket: buildLongHaulTrip(9) }),
  'shared-fare': buildBrandedFixture({ ticket: SHARED_FARE_TICKET }),
  'open-reissue': buildBrandedFixture({ ticket: REISSUED_TICKET }),
  'hidden-fare': buildBrandedFixture(
    { ticket: buildFamilyTrip() },
    { toggles: { show_fare: false } },
  ),
  'no-segments': buildBrandedFixture({ ticket: buildTicket({ segments: [] }) }),
  'devanagari-tall-logo': buildBrandedFixture({
    ticket: buildTicket({ fare: buildFlatFare('123106.00') }),
    subAgency: buildSubAgency({ name: 'श्री ट्रैवल्स', logo_url: '/uploads/tall' }),
  }),
  'banners-wide-logo': buildBrandedFixture(
    { ticket: buildRoundTrip() },
    {
      logo_url: '/uploads/wide',
      header_banner_url: '/uploads/banner',
      footer_banner_url: '/uploads/wide',
      tour_code: 'IT7DEL204',
      texts: {
        header_text: 'Thank you for booking with us.',
        footer_text: 'Web check-in opens 48 hours before departure.',
        terms_text: 'The service fee is not refundable.',
      },
    },
  ),
  'longest-texts': buildBrandedFixture(
    { ticket: LONGEST_TICKET },
    {
      header_banner_url: '/uploads/banner',
      footer_banner_url: '/uploads/round',
      tour_code: LONGEST_LINE,
      toggles: { show_passenger_contact: true },
      texts: LONGEST_TEXTS,
    },
  ),
} satisfies Record<string, DocumentFixture>;
