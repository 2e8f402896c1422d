import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

/** Returns the interpreter of the server's Poetry environment. */
export function findPythonExecutable(): string {
  try {
    return execFileSync(
      'poetry',
      [
        '-P',
        'server',
        'run',
        'python',
        '-c',
        'import aiosmtpd, farefold, sys; print(sys.executable)',
      ],
      { cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe' },
    ).trim();
  } catch (cause) {
    throw new Error(
      "The server's packages are missing. Install Poetry, then run `poetry -C server install`.",
      { cause },
    );
  }
}
