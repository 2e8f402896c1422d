import { readFileSync } from 'node:fs';

import { createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const POINTS_PER_INCH = 72;
// A low resolution for an office printer, so a symbol that decodes here has a margin on paper.
const RASTER_DPI = 200;

export interface PdfPage {
  /** Runs of whitespace are one space. */
  text: string;
  /** The payloads of the PDF417 symbols that ZXing reads from the rasterised page, top first. */
  barcodes: string[];
  imageCount: number;
  widthPoints: number;
  heightPoints: number;
}

export interface Pdf {
  pages: PdfPage[];
  text: string;
  barcodes: string[];
}

// Without the local binary, zxing-wasm downloads it from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(
      readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ).buffer,
  },
});

async function extractText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

async function decodeBarcodes(page: PDFPageProxy): Promise<string[]> {
  const viewport = page.getViewport({ scale: RASTER_DPI / POINTS_PER_INCH });
  const canvas = createCanvas(viewport.width, viewport.height);
  // pdf.js accepts this canvas in Node, but its types name only the DOM's.
  await page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
  }).promise;
  const { data, width, height } = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  const pixels = {
    data: new Uint8ClampedArray(data),
    width,
    height,
    colorSpace: 'srgb',
  } as const;
  const results = await readBarcodes(pixels, {
    formats: ['PDF417'],
    textMode: 'Plain',
  });
  return results
    .sort(
      (first, second) => first.position.topLeft.y - second.position.topLeft.y,
    )
    .map(result => result.text);
}

/** Reads the text, images and barcodes of `content` with libraries that the app does not use. */
export async function readPdf(content: Uint8Array): Promise<Pdf> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(content) }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const { fnArray: operators } = await page.getOperatorList();
    pages.push({
      text: await extractText(page),
      barcodes: await decodeBarcodes(page),
      imageCount: operators.filter(
        operator => operator === OPS.paintImageXObject,
      ).length,
      widthPoints: Math.round(width),
      heightPoints: Math.round(height),
    });
  }
  await document.destroy();
  return {
    pages,
    text: pages.map(page => page.text).join(' '),
    barcodes: pages.flatMap(page => page.barcodes),
  };
}
