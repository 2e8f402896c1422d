import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './paths';
import { findPythonExecutable } from './python';

interface ApiServerOptions {
  /** Receives the database and the mail directory, replacing earlier ones. */
  dataDirectory: string;
  /** The default, 0, selects a free port. */
  port?: number;
  pythonExecutable?: string;
}

export interface ApiServer {
  url: string;
  mailDirectory: string;
  pythonExecutable: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts dev/server, and resolves once it has seeded its database and listens. */
export async function startApiServer({
  dataDirectory,
  port = 0,
  pythonExecutable = findPythonExecutable(),
}: ApiServerOptions): Promise<ApiServer> {
  const child = spawn(
    pythonExecutable,
    ['-m', 'dev.server', dataDirectory, `--port=${port}`],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exited.then(
      ([code]) => reject(new Error(`dev/server exited with code ${code}.`)),
      reject,
    );
  });
  return {
    url,
    mailDirectory: path.join(dataDirectory, 'mail'),
    pythonExecutable,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
