import { parse, type HTMLElement } from 'node-html-parser';

import * as documentsModule from '..';
import {
  buildDocumentSource,
  type DocumentFixture,
} from '../../../dev/fixtures/documentSource';
import type { DocumentFormat } from '../../services/api/types';

// Encoding is most of a test's time, and a payload's symbol never changes.
const barcodes = documentsModule.createBarcodeCache();

export function buildSource(fixture?: DocumentFixture) {
  return { ...buildDocumentSource(documentsModule, fixture), barcodes };
}

/** Returns the HTML of each PDF of `format`. */
export function buildHtml(
  format: DocumentFormat,
  fixture?: DocumentFixture,
): string[] {
  return documentsModule
    .buildDocuments(buildSource(fixture), { format })
    .map(({ html }) => html);
}

/** Returns the elements that match `selector` in all the PDFs of `format`. */
export function selectElements(
  format: DocumentFormat,
  fixture: DocumentFixture,
  selector: string,
): HTMLElement[] {
  return buildHtml(format, fixture).flatMap(html =>
    parse(html).querySelectorAll(selector),
  );
}

export function getText(element: HTMLElement): string {
  return element.textContent.replace(/\s+/g, ' ').trim();
}

export function selectTexts(
  format: DocumentFormat,
  fixture: DocumentFixture,
  selector: string,
): string[] {
  return selectElements(format, fixture, selector).map(getText);
}

/** Returns the text of all the PDFs of `format`. */
export function readText(
  format: DocumentFormat,
  fixture: DocumentFixture,
): string {
  return selectTexts(format, fixture, 'body').join(' ');
}
