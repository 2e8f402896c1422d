import path from 'node:path';

import type * as documents from '../../src/documents';

export type DocumentsModule = typeof documents;

/**
 * Loads src/documents as an ES module. tsx and Playwright compile it to CommonJS, and
 * `bwip-js/generic` has no `require` export.
 */
export async function loadDocumentsModule(): Promise<DocumentsModule> {
  const { runnerImport } = await import('vite');
  const { module } = await runnerImport<DocumentsModule>(
    path.resolve(__dirname, '../../src/documents/index.ts'),
  );
  return module;
}
