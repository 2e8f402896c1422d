import type { PdfCreator, PdfRequest, TemporaryFile } from './types';

export class PdfCreationError extends Error {
  override readonly name = 'PdfCreationError';
}

/** Passes the PDFs of `requests` to `consume`, and deletes them whatever the outcome. */
export async function runWithPdfs<Result>(
  pdfCreator: PdfCreator,
  requests: readonly PdfRequest[],
  consume: (files: readonly TemporaryFile[]) => Promise<Result>,
): Promise<Result> {
  const files: TemporaryFile[] = [];
  try {
    for (const { html, fileName } of requests) {
      const file = await pdfCreator
        .createPdf({ html, fileName })
        .catch((error: unknown) => {
          throw new PdfCreationError(`createPdf rejected with ${error}`);
        });
      files.push(file);
    }
    return await consume(files);
  } finally {
    await Promise.all(files.map(file => file.delete()));
  }
}
