/** Fails when server/openapi.json differs from the document that the server describes now. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import { findPythonExecutable } from './python';

const currentDocument = execFileSync(findPythonExecutable(), [
  '-m',
  'farefold.openapi',
]);
const committedDocument = readFileSync(
  path.join(ROOT_DIRECTORY, 'server', 'openapi.json'),
);

if (!currentDocument.equals(committedDocument)) {
  console.error('server/openapi.json is stale. Run `npm run generate:api`.');
  process.exitCode = 1;
}
