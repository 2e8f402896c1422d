import { test as baseTest } from '@playwright/test';

import { DOCUMENT_FIXTURES } from '../../dev/documents/fixtures';
import {
  loadDocumentsModule,
  type DocumentsModule,
} from '../../dev/documents/loadDocumentsModule';
import { buildDocumentSource } from '../../dev/fixtures/documentSource';
import { printPdf } from '../../dev/preview/pdfPrinter';
import type { DocumentFormat } from '../../src/services/api/types';
import { readPdf, type PdfPage } from './pdf';

type FixtureName = keyof typeof DOCUMENT_FIXTURES;

interface Printout {
  byteCounts: number[];
  pages: PdfPage[];
}

interface WorkerFixtures {
  documentsModule: DocumentsModule;
  /** Prints all the PDFs of `format`, once per worker. */
  printFixture(name: FixtureName, format: DocumentFormat): Promise<Printout>;
}

/** A test that prints documents without the app or the server. */
export const test = baseTest.extend<object, WorkerFixtures>({
  documentsModule: [
    async ({}, use) => use(await loadDocumentsModule()),
    { scope: 'worker' },
  ],
  printFixture: [
    async ({ browser, documentsModule }, use) => {
      const printouts = new Map<string, Printout>();

      async function printDocuments(
        name: FixtureName,
        format: DocumentFormat,
      ): Promise<Printout> {
        const source = buildDocumentSource(
          documentsModule,
          DOCUMENT_FIXTURES[name],
        );
        const printout: Printout = { byteCounts: [], pages: [] };
        for (const { html } of documentsModule.buildDocuments(source, {
          format,
        })) {
          const content = await printPdf(browser, html);
          printout.byteCounts.push(content.byteLength);
          printout.pages.push(...(await readPdf(content)).pages);
        }
        return printout;
      }

      await use(async (name, format) => {
        const key = `${name} ${format}`;
        const printout =
          printouts.get(key) ?? (await printDocuments(name, format));
        printouts.set(key, printout);
        return printout;
      });
    },
    { scope: 'worker' },
  ],
});
