import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../chromium';
import { buildDocumentSource } from '../fixtures/documentSource';
import { OUTPUT_DIRECTORY } from '../paths';
import { printPdf } from '../preview/pdfPrinter';
import { DOCUMENT_FIXTURES } from './fixtures';
import { loadDocumentsModule } from './loadDocumentsModule';
import { loadSeededFixtures } from './seededFixtures';

const DOCUMENTS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'documents');

/** Prints every fixture in every format as `<fixture>-<format>[-<n>].pdf`. */
async function generateDocuments(): Promise<void> {
  const documentsModule = await loadDocumentsModule();
  const fixtures = { ...DOCUMENT_FIXTURES, ...(await loadSeededFixtures()) };
  await rm(DOCUMENTS_DIRECTORY, { recursive: true, force: true });
  await mkdir(DOCUMENTS_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  try {
    for (const [fixtureName, fixture] of Object.entries(fixtures)) {
      const source = buildDocumentSource(documentsModule, fixture);
      for (const format of documentsModule.DOCUMENT_FORMATS) {
        const documents = documentsModule.buildDocuments(source, { format });
        for (const [index, { html }] of documents.entries()) {
          const suffix = documents.length > 1 ? `-${index + 1}` : '';
          const fileName = `${fixtureName}-${format}${suffix}.pdf`;
          await writeFile(
            path.join(DOCUMENTS_DIRECTORY, fileName),
            await printPdf(browser, html),
          );
        }
      }
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote the PDFs to ${DOCUMENTS_DIRECTORY}`);
}

generateDocuments();
