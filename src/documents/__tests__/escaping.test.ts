import { parse } from 'node-html-parser';

import { buildPreviewHtml, DOCUMENT_FORMATS } from '..';
import {
  buildCoupon,
  buildFare,
  buildOverride,
  buildPassenger,
  buildSegment,
  buildSettings,
  buildSubAgency,
  buildTicket,
} from '../../../dev/fixtures/builders';
import type { DocumentFixture } from '../../../dev/fixtures/documentSource';
import type { DocumentFormat } from '../../services/api/types';
import {
  buildHtml,
  buildSource,
  readText,
  selectElements,
} from './readDocument';

const PLAIN_TEXT = 'plain text';
const SPECIAL_TEXTS = [
  '<script>alert(1)</script>',
  '"><img>',
  "'></title></style><a>",
  'श्री ट्रैवल्स',
  '&lt; {{rbd}} $t(travel.list)',
];

function fillFields(names: string[], text: string) {
  return Object.fromEntries(names.map(name => [name, text]));
}

/** Puts `text` into every field that holds free text. */
function buildFixture(text: string): DocumentFixture {
  const passengers = [0, 1].map(index =>
    buildPassenger({
      index,
      name: text,
      email: text,
      fare: buildFare(),
      override: buildOverride({ note: text }),
      coupons: [
        buildCoupon(
          fillFields(['seat', 'meal', 'baggage', 'fare_basis'], text),
        ),
      ],
    }),
  );
  const segment = buildSegment({
    operating_carrier: text,
    ...fillFields(
      [
        'flight_no',
        'rbd',
        'seat',
        'meal',
        'status',
        'airline_pnr',
        'from_terminal',
        'to_terminal',
        'from_name',
        'to_name',
      ],
      text,
    ),
  });
  return {
    ticket: buildTicket({
      passengers,
      segments: [segment],
      endorsement: text,
      fare_rules: text,
    }),
    settings: {
      toggles: { show_markup_codes: true, show_passenger_contact: true },
      texts: fillFields(Object.keys(buildSettings().texts), text),
      tour_code: text,
      markup_value: '250',
    },
  };
}

function buildSubAgencyFixture(text: string): DocumentFixture {
  return {
    subAgency: buildSubAgency(
      fillFields(['name', 'address1', 'address2', 'phone', 'email'], text),
    ),
  };
}

function listTagNames(
  format: DocumentFormat,
  fixture: DocumentFixture,
): string[] {
  return selectElements(format, fixture, '*').map(element => element.tagName);
}

describe.each(DOCUMENT_FORMATS)('the %s format', format => {
  describe.each(SPECIAL_TEXTS)('with %s in every field', text => {
    test.each([buildFixture, buildSubAgencyFixture])(
      'prints it as text (%p)',
      build => {
        const plainText = readText(format, build(PLAIN_TEXT));

        expect(readText(format, build(text))).toBe(
          plainText.replaceAll(PLAIN_TEXT, () => text),
        );
      },
    );

    test('has the same elements as with plain text', () => {
      expect(listTagNames(format, buildFixture(text))).toEqual(
        listTagNames(format, buildFixture(PLAIN_TEXT)),
      );
    });
  });

  test('allows only inline styles and data images', () => {
    const [policy] = selectElements(
      format,
      {},
      'meta[http-equiv="Content-Security-Policy"]',
    );

    expect(policy?.getAttribute('content')).toBe(
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    );
  });

  test('has no link or script', () => {
    const fixture = buildFixture('https://sahyadri.example');

    expect(
      selectElements(format, fixture, 'a, link, script, [href], [src]'),
    ).toEqual([]);
  });
});

test('a name in a preview caption stays text', () => {
  const html = buildPreviewHtml(
    buildSource(buildFixture('"><img>')),
    { format: 'separate' },
    'light',
  );

  expect(parse(html).querySelectorAll('img')).toEqual([]);
});

test('a data URI cannot end its style rule', () => {
  const fixture = {
    settings: { logo_url: '/uploads/logo' },
    imageDataUris: { '/uploads/logo': 'data:");}</style><script>' },
  };

  expect(buildHtml('separate', fixture).join()).toContain(
    'url("data:%22);%7D%3C/style%3E%3Cscript%3E")',
  );
});
