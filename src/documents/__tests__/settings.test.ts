import { DOCUMENT_FORMATS, listBrandingImageUrls } from '..';
import {
  buildCoupon,
  buildFare,
  buildPassenger,
  buildSettings,
  buildSubAgency,
  buildTicket,
} from '../../../dev/fixtures/builders';
import type { DocumentFixture } from '../../../dev/fixtures/documentSource';
import type { DocumentFormat, Texts, Toggles } from '../../services/api/types';
import { buildHtml, readText, selectElements } from './readDocument';

const IMAGE_DATA_URIS = {
  '/uploads/logo': 'data:image/png;base64,TE9HTw==',
  '/uploads/header': 'data:image/png;base64,SEVBRA==',
  '/uploads/footer': 'data:image/jpeg;base64,Rk9P+/8=',
  '/uploads/sub-logo': 'data:image/png;base64,U1VC',
};

const TEXTS: Texts = {
  agency_name: 'Sahyadri Journeys',
  address1: '12 Barakhamba Road',
  address2: 'Connaught Place',
  city: 'New Delhi 110001',
  phone: '+91 11 5550 0142',
  email: 'tickets@sahyadri.example',
  website: 'www.sahyadri.example',
  gst_label: 'IGST',
  header_text: 'Thank you for booking with us.',
  footer_text: 'Web check-in opens 48 hours before departure.',
  terms_text: 'The service fee is not refundable.',
  support_note: 'Call us at any hour.',
  markup_prefix: 'SF1',
  markup_suffix: 'ND2',
};

/** What each toggle puts into the HTML. */
const TOGGLE_EFFECTS: Record<keyof Toggles, string> = {
  show_fare: '₹5,250.00',
  show_tax: 'Fuel surcharge (YQ)',
  show_gst: 'IGST (K3)',
  show_endorsement: 'NON ENDORSABLE',
  show_ob_fees: 'Airline ticketing fee (OB)',
  show_co2: '196 kg',
  show_fare_rules: 'No changes after departure.',
  show_baggage: '15 kg',
  show_seats: '>14A<',
  show_meals: 'Vegetarian Jain (VJML)',
  show_barcode: 'Ticket barcode',
  show_header_banner: IMAGE_DATA_URIS['/uploads/header'],
  show_footer_banner: IMAGE_DATA_URIS['/uploads/footer'],
  show_logo: IMAGE_DATA_URIS['/uploads/logo'],
  show_tour_code: 'IT7DEL204',
  show_markup_codes: 'SF1 Service fee ND2',
  show_passenger_contact: 'asha.rao@mail.example',
};

const DGCA_TOGGLE_NAMES = [
  'show_fare',
  'show_tax',
  'show_gst',
  'show_ob_fees',
  'show_barcode',
  'show_baggage',
  'show_fare_rules',
];

function buildFixture(toggles: Partial<Toggles> = {}): DocumentFixture {
  return {
    ticket: buildTicket({
      fare: buildFare({ ob_fees: '90.00' }),
      endorsement: 'NON ENDORSABLE',
      fare_rules: 'No changes after departure.',
      co2_kg: 196,
      passengers: [
        buildPassenger({
          email: 'asha.rao@mail.example',
          coupons: [buildCoupon()],
        }),
      ],
    }),
    settings: {
      toggles: { show_markup_codes: true, ...toggles },
      texts: TEXTS,
      markup_value: '250',
      tour_code: 'IT7DEL204',
      logo_url: '/uploads/logo',
      header_banner_url: '/uploads/header',
      footer_banner_url: '/uploads/footer',
    },
    imageDataUris: IMAGE_DATA_URIS,
  };
}

function listImageNames(format: DocumentFormat, fixture: DocumentFixture) {
  return selectElements(format, fixture, 'img').map(image =>
    image.getAttribute('data-image'),
  );
}

describe.each(DOCUMENT_FORMATS)('the %s format', format => {
  const toggleEffects = Object.entries(TOGGLE_EFFECTS);
  const isForced = ([name]: [string, string]) =>
    format === 'dgca' && DGCA_TOGGLE_NAMES.includes(name);

  test.each(toggleEffects)('with %s on has "%s"', (name, effect) => {
    expect(buildHtml(format, buildFixture({ [name]: true })).join()).toContain(
      effect,
    );
  });

  test.each(toggleEffects.filter(entry => !isForced(entry)))(
    'with %s off lacks "%s"',
    (name, effect) => {
      expect(
        buildHtml(format, buildFixture({ [name]: false })).join(),
      ).not.toContain(effect);
    },
  );

  test.each(Object.entries(TEXTS))('prints the text %s', (_, text) => {
    expect(readText(format, buildFixture())).toContain(text);
  });

  test('has both banners and the logo', () => {
    expect(listImageNames(format, buildFixture())).toEqual([
      'headerBanner',
      'logo',
      'footerBanner',
    ]);
  });

  test('has no image element without images', () => {
    expect(listImageNames(format, {})).toEqual([]);
  });

  test('uses the brand colour', () => {
    expect(
      buildHtml(format, { settings: { brand_color: '#9b1c2c' } }).join(),
    ).toContain('--brand: #9b1c2c');
  });

  test('follows the class display', () => {
    expect(readText(format, { settings: { class_display: 'rbd' } })).toContain(
      'AI 2993 · Class S ·',
    );
  });
});

test.each(DGCA_TOGGLE_NAMES)('the DGCA format ignores %s', name => {
  expect(buildHtml('dgca', buildFixture({ [name]: false }))).toEqual(
    buildHtml('dgca', buildFixture()),
  );
});

test("a ticket's own tour code replaces the agency's", () => {
  const fixture = {
    ...buildFixture(),
    ticket: buildTicket({ tour_code: 'CORP55' }),
  };

  expect(readText('separate', fixture)).toMatch(/Tour code CORP55 /);
});

test('an empty gst_label leaves the GST line named', () => {
  expect(
    readText('separate', { settings: { texts: { gst_label: '' } } }),
  ).toContain('GST (K3) 210.00');
});

test('an image that is switched off is not fetched', () => {
  const settings = buildSettings(
    buildFixture({ show_header_banner: false }).settings,
  );

  expect(listBrandingImageUrls(settings, null)).toEqual([
    '/uploads/logo',
    '/uploads/footer',
  ]);
});

describe('for a sub-agent', () => {
  const fixture = {
    ...buildFixture(),
    subAgency: buildSubAgency({ logo_url: '/uploads/sub-logo' }),
  };
  const fixtureWithEmptyDetails = {
    ...fixture,
    subAgency: buildSubAgency({
      address1: '',
      address2: '',
      phone: '',
      email: '',
    }),
  };

  test("the letterhead has the sub-agency's details", () => {
    expect(readText('separate', fixture)).toContain(
      'Konkan Holidays 4 Beach Road, Ratnagiri 415612 +91 2352 555 014 · desk@konkan.example E-ticket',
    );
  });

  test("the logo is the sub-agency's", () => {
    expect(buildHtml('separate', fixture).join()).toContain(
      IMAGE_DATA_URIS['/uploads/sub-logo'],
    );
  });

  test.each([
    'agency_name',
    'address1',
    'address2',
    'city',
    'phone',
    'email',
    'website',
    'support_note',
  ] as const)(
    "the agency's %s is left out even when the sub-agency's details are empty",
    name => {
      expect(
        buildHtml('separate', fixtureWithEmptyDetails).join(),
      ).not.toContain(TEXTS[name]);
    },
  );

  test("the agency's logo is left out even when the sub-agency has none", () => {
    expect(listImageNames('separate', fixtureWithEmptyDetails)).not.toContain(
      'logo',
    );
  });
});
