import { parse } from 'node-html-parser';

import {
  buildDocuments,
  buildPreviewHtml,
  DOCUMENT_FORMATS,
  type DocumentSelection,
} from '..';
import { buildPassenger, buildTicket } from '../../../dev/fixtures/builders';
import { buildFamilyTrip } from '../../../dev/fixtures/trips';
import type { Ticket } from '../../services/api/types';
import { buildSource, getText, selectTexts } from './readDocument';

const FAMILY_TICKET_NUMBERS = [
  '0981234567890',
  '0981234567891',
  '0981234567892',
];
const family = buildFamilyTrip();

function listFileNames(ticket: Ticket): string[] {
  return buildDocuments(buildSource({ ticket }), { format: 'separate' }).map(
    ({ fileName }) => fileName,
  );
}

function buildTicketWithNames(names: string[]): Ticket {
  return buildTicket({
    passengers: names.map((name, index) => buildPassenger({ index, name })),
  });
}

function listCaptions(selection: DocumentSelection): string[] {
  const html = buildPreviewHtml(
    buildSource({ ticket: family }),
    selection,
    'light',
  );
  return parse(html).querySelectorAll('.caption').map(getText);
}

test('the separate format has one document for each selected passenger', () => {
  const selection = {
    format: 'separate',
    ticketNumbers: ['0981234567892', '0981234567890'],
  } as const;

  expect(
    buildDocuments(buildSource({ ticket: family }), selection),
  ).toMatchObject([
    { fileName: 'K7QX2M-RAO-ASHA.pdf', ticketNumbers: ['0981234567890'] },
    { fileName: 'K7QX2M-RAO-MIRA.pdf', ticketNumbers: ['0981234567892'] },
  ]);
});

test.each([
  ['all_in_one', 'K7QX2M-E-TICKET.pdf'],
  ['itinerary', 'K7QX2M-ITINERARY.pdf'],
  ['dgca', 'K7QX2M-E-TICKET-RECEIPT.pdf'],
] as const)('the %s format is one document named %s', (format, fileName) => {
  expect(
    buildDocuments(buildSource({ ticket: family }), { format }),
  ).toMatchObject([{ fileName, ticketNumbers: FAMILY_TICKET_NUMBERS }]);
});

test.each([
  ['RAO/ASHA', 'AB12CD-RAO-ASHA.pdf'],
  ["D'SOUZA/ZOË MRS", 'AB12CD-DSOUZA-ZOE.pdf'],
  ['../..\\RAO: ASHA?', 'AB12CD-RAO-ASHA.pdf'],
  ['राव/आशा', 'AB12CD-0981234567890.pdf'],
  ['A'.repeat(200), `AB12CD-${'A'.repeat(60)}.pdf`],
])('the file of %s is named %s', (name, expected) => {
  expect(listFileNames(buildTicketWithNames([name]))).toEqual([expected]);
});

test('two tickets of one traveller have different file names', () => {
  expect(
    listFileNames(buildTicketWithNames(['RAO/ASHA MS', 'RAO/ASHA'])),
  ).toEqual([
    'AB12CD-RAO-ASHA-0981234567890.pdf',
    'AB12CD-RAO-ASHA-0981234567891.pdf',
  ]);
});

test("a separate ticket has no other passenger's name or note", () => {
  const [, childText] = selectTexts('separate', { ticket: family }, 'body');

  expect(childText).not.toMatch(/ASHA|MIRA|Pram/);
});

describe.each(DOCUMENT_FORMATS)('the %s format', format => {
  test('has no document for an empty selection', () => {
    expect(
      buildDocuments(buildSource(), { format, ticketNumbers: [] }),
    ).toEqual([]);
  });

  test.each(['void', 'refunded', 'exchanged'] as const)(
    'has no document for a selected ticket that is %s',
    status => {
      const ticket = buildTicket({ passengers: [buildPassenger({ status })] });

      expect(
        buildDocuments(buildSource({ ticket }), {
          format,
          ticketNumbers: ['0981234567890'],
        }),
      ).toEqual([]);
    },
  );
});

describe('the preview', () => {
  test('captions each selected ticket', () => {
    expect(
      listCaptions({
        format: 'separate',
        ticketNumbers: FAMILY_TICKET_NUMBERS.slice(0, 2),
      }),
    ).toEqual(['Ticket 1 of 2 · Asha Rao', 'Ticket 2 of 2 · Kabir Rao']);
  });

  test('captions a combined document with its passenger count', () => {
    expect(listCaptions({ format: 'itinerary' })).toEqual([
      'One document · 3 passengers',
    ]);
  });

  test('holds an image once for all sheets', () => {
    const source = buildSource({
      ticket: family,
      settings: { logo_url: '/uploads/logo' },
      imageDataUris: { '/uploads/logo': 'data:image/png;base64,TE9HTw==' },
    });

    expect(
      buildPreviewHtml(source, { format: 'separate' }, 'dark').match(
        /data:image/g,
      ),
    ).toHaveLength(1);
  });
});
