import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';

import type { PdfCreator, PdfRequest, TemporaryFile } from '../types';
import { CONVERTER_FILE_PREFIX, moveToTemporaryFile } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** Equals the 12 mm margin of the documents' `@page` rule. */
const IOS_MARGIN_POINTS = 34;

/** Only newer WebKit applies `@page`, where it would add to the padding. */
const IOS_PAGE_STYLE = '<style>@page { size: auto; margin: 0 }</style>';

/** iOS never settles after a load failure. Android's own timeout of 30 s fires first. */
const CONVERSION_TIMEOUT_MS = 35_000;

function buildOptions(html: string): PDFOptions {
  // Android logs the output path, so the passenger's name stays out of it.
  const options = { ...A4_SIZE_POINTS, html, fileName: CONVERTER_FILE_PREFIX };
  if (Platform.OS !== 'ios') {
    return options;
  }
  return {
    ...options,
    html: html + IOS_PAGE_STYLE,
    padding: IOS_MARGIN_POINTS,
    bgColor: '#FFFFFF',
  };
}

function generatePdfFile(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Error(`generatePDF timed out after ${CONVERSION_TIMEOUT_MS} ms`),
      );
    }, CONVERSION_TIMEOUT_MS);
    generatePDF(buildOptions(html))
      .then(result => resolve(result.filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function convertToPdf(request: PdfRequest): Promise<TemporaryFile> {
  const outputPath = await generatePdfFile(request.html);
  // iOS resolves even when it could not write the file; the move then rejects.
  return moveToTemporaryFile(outputPath, request.fileName, 'application/pdf');
}

export function createPdfCreator(): PdfCreator {
  // A concurrent conversion rejects on Android, and on iOS the earlier one never settles.
  let previousConversion: Promise<unknown> = Promise.resolve();

  return {
    createPdf(request) {
      const conversion = previousConversion.then(() => convertToPdf(request));
      previousConversion = conversion.catch(() => undefined);
      return conversion;
    },
  };
}
