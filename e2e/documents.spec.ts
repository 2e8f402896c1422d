/** Prints documents in Chromium and reads the PDFs back. */
import { expect } from '@playwright/test';

import { DOCUMENT_FIXTURES } from '../dev/documents/fixtures';
import { buildDocumentSource } from '../dev/fixtures/documentSource';
import { printPdf } from '../dev/preview/pdfPrinter';
import type { DocumentFormat } from '../src/services/api/types';
import { test } from './support/documentTest';
import { readPdf, type PdfPage } from './support/pdf';

const FORMATS: DocumentFormat[] = [
  'separate',
  'all_in_one',
  'itinerary',
  'dgca',
];

const GROUP_PAYLOADS = [
  'B5MJ7Y|1769200000100|GILL/GURPREET MR|2027-01-10',
  'B5MJ7Y|1769200000110|GILL/HARLEEN KAUR MRS|2027-01-10',
  "B5MJ7Y|1769200000120|D'SOUZA/ZOE MS|2027-01-10",
  'B5MJ7Y|1769200000130|VENKATANARASIMHARAJUVARIPETA/SUBRAHMANYAM LAKSHMINARAYANA MR|2027-01-10',
  'B5MJ7Y|1769200000140|SHEIKH/FARIDA MRS|2027-01-10',
  'B5MJ7Y|1769200000150|MENON/VIKRAM MR|2027-01-10',
  'B5MJ7Y|1769200000160|BOSE/ANIRBAN DR|2027-01-10',
  'B5MJ7Y|1769200000170|NAIR/DEVIKA MS|2027-01-10',
  'B5MJ7Y|1769200000180|KHAN/IMRAN MR|2027-01-10',
];

function countMatches(page: PdfPage, pattern: RegExp): number {
  return page.text.match(pattern)?.length ?? 0;
}

for (const format of FORMATS) {
  test.describe(`the ${format} PDF`, () => {
    // One worker runs a format's tests, so they share its printouts.
    test.describe.configure({ mode: 'default' });

    test("of nine passengers on six flights decodes to each passenger's payload", async ({
      printFixture,
    }) => {
      const { pages } = await printFixture('nine-passengers', format);

      expect(pages.flatMap(page => page.barcodes)).toEqual(GROUP_PAYLOADS);
    });

    test('keeps each barcode on the page of its ticket number', async ({
      printFixture,
    }) => {
      const { pages } = await printFixture('nine-passengers', format);

      expect(pages.map(page => page.barcodes.length)).toEqual(
        pages.map(page => countMatches(page, /176 92000001\d0/g)),
      );
    });

    test('keeps each flight on one page', async ({ printFixture }) => {
      const { pages } = await printFixture('nine-passengers', format);
      const rowsPerFlight = format === 'separate' || format === 'dgca' ? 1 : 9;

      for (const page of pages) {
        const flightCount = countMatches(page, /EK 56\d/g);
        expect(countMatches(page, /\d\d:\d\d/g)).toBe(2 * flightCount);
        expect(countMatches(page, /2 pieces/g)).toBe(
          rowsPerFlight * flightCount,
        );
      }
    });

    test('keeps each price table on one page', async ({ printFixture }) => {
      const { pages } = await printFixture('nine-passengers', format);

      expect(
        pages.map(page => countMatches(page, /Service fee DEL [\d,.]+ Total/g)),
      ).toEqual(pages.map(page => countMatches(page, /Base fare/g)));
    });

    for (const name of ['nine-passengers', 'longest-texts'] as const) {
      test(`of ${name} has no blank page`, async ({ printFixture }) => {
        const { pages } = await printFixture(name, format);

        expect(pages.map(page => page.text)).not.toContain('');
      });
    }

    test('of a 200-character name decodes', async ({ printFixture }) => {
      const { pages } = await printFixture('longest-texts', format);
      const name =
        DOCUMENT_FIXTURES['longest-texts'].ticket?.passengers[0]?.name;

      expect(pages.flatMap(page => page.barcodes)).toEqual([
        `K7QX2M|0981234567890|${name}|2027-01-10`,
      ]);
    });

    test('of a one-passenger round trip is one A4 page', async ({
      printFixture,
    }) => {
      const { pages } = await printFixture('round-trip', format);

      expect(pages).toMatchObject([{ widthPoints: 595, heightPoints: 842 }]);
    });

    test("of a one-passenger round trip is one page in WebKit's smaller print area", async ({
      browser,
      documentsModule,
    }) => {
      const source = buildDocumentSource(
        documentsModule,
        DOCUMENT_FIXTURES['round-trip'],
      );
      const [document] = documentsModule.buildDocuments(source, { format });
      const html = `${document?.html}<style>@page { size: 744px 1052px; margin: 42.5px; }</style>`;

      expect((await readPdf(await printPdf(browser, html))).pages).toHaveLength(
        1,
      );
    });

    test('of one passenger without images is under 100 kB', async ({
      printFixture,
    }) => {
      const { byteCounts } = await printFixture('default-settings', format);

      expect(byteCounts[0]).toBeLessThan(100_000);
    });

    test('embeds the logo, both banners and the barcode', async ({
      printFixture,
    }) => {
      const { pages } = await printFixture('banners-wide-logo', format);

      expect({
        imageCount: pages.reduce((sum, page) => sum + page.imageCount, 0),
        barcodes: pages.flatMap(page => page.barcodes),
      }).toEqual({
        imageCount: 3,
        barcodes: ['K7QX2M|0981234567890|RAO/ASHA MS|2027-01-10'],
      });
    });

    test('of a one-passenger round trip with both banners is one page', async ({
      printFixture,
    }) => {
      const { pages } = await printFixture('banners-wide-logo', format);

      expect(pages).toHaveLength(1);
    });

    test('prints a total in lakhs with the rupee sign', async ({
      printFixture,
    }) => {
      const { pages } = await printFixture('devanagari-tall-logo', format);

      expect(pages[0]?.text).toContain('₹1,23,456.00');
    });
  });
}

test('each passenger starts and ends a page of the DGCA PDF', async ({
  printFixture,
}) => {
  const { pages } = await printFixture('family', 'dgca');

  expect(pages.map(page => page.text.match(/RAO\/\w+/g))).toEqual([
    ['RAO/ASHA', 'RAO/ASHA'],
    ['RAO/KABIR', 'RAO/KABIR'],
    ['RAO/MIRA', 'RAO/MIRA'],
  ]);
});

test('a hidden fare leaves no amount in the PDF text', async ({
  printFixture,
}) => {
  const { pages } = await printFixture('hidden-fare', 'all_in_one');

  expect(pages.map(page => page.text).join()).not.toMatch(/₹|\d\.\d\d/);
});

test.describe('the preview', () => {
  test.use({ viewport: { width: 794, height: 1123 } });

  for (const format of FORMATS) {
    test(`of the longest texts in the ${format} format stays within its sheet`, async ({
      page,
      documentsModule,
    }) => {
      const source = buildDocumentSource(
        documentsModule,
        DOCUMENT_FIXTURES['longest-texts'],
      );
      await page.setContent(
        documentsModule.buildPreviewHtml(source, { format }, 'light'),
      );

      const overflowWidth = await page
        .locator('.sheet')
        .evaluate(sheet => sheet.scrollWidth - sheet.clientWidth);

      expect(overflowWidth).toBe(0);
    });
  }
});
