/** `npm run dev`: runs the API with its SMTP sink, Metro and the browser preview. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createServer as createViteServer } from 'vite';

import { startApiServer, type ApiServer } from './apiServer';
import { findChromium, launchChromium } from './chromium';
import { LOGINS } from './fixtures/seed';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { createServingConfig, HOST } from './preview/viteConfig';

const PORTS = { API: 8000, Metro: 8081, preview: 5173 };
const METRO_POLL_INTERVAL_MS = 250;

async function assertPortIsFree(name: string, port: number): Promise<void> {
  const server = createTcpServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}

async function waitForMetro(): Promise<void> {
  const statusUrl = `http://${HOST}:${PORTS.Metro}/status`;
  while (
    !(await fetch(statusUrl).then(
      response => response.text(),
      () => '',
    ))
  ) {
    await setTimeout(METRO_POLL_INTERVAL_MS);
  }
}

function printSummary(apiServer: ApiServer): void {
  const loginLines = Object.entries(LOGINS).map(
    ([name, login]) =>
      `  ${name.padEnd(17)}${login.email.padEnd(28)}${login.password}`,
  );
  console.log(`
Farefold is running. Press Ctrl-C to stop it.

  Browser preview  http://${HOST}:${PORTS.preview}
  API              ${apiServer.url}
  Metro            http://${HOST}:${PORTS.Metro}
  Sent mail        ${path.relative(ROOT_DIRECTORY, apiServer.mailDirectory)}

Logins (the data is seeded again at every start)

${loginLines.join('\n')}
`);
}

async function runServers(): Promise<void> {
  findChromium();
  for (const [name, port] of Object.entries(PORTS)) {
    await assertPortIsFree(name, port);
  }
  const interrupted = Promise.race(
    ['SIGINT', 'SIGTERM'].map(signal => once(process, signal)),
  );

  console.log('Seeding the database…');
  const apiServer = await startApiServer({
    dataDirectory: path.join(OUTPUT_DIRECTORY, 'server'),
    port: PORTS.API,
  });
  const metro = spawn(
    process.execPath,
    [
      path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'start',
      `--host=${HOST}`,
      `--port=${PORTS.Metro}`,
      '--no-interactive',
    ],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
  const childExited = Promise.race([apiServer.exited, once(metro, 'exit')]);
  try {
    const preview = await createViteServer(
      createServingConfig({
        apiUrl: apiServer.url,
        port: PORTS.preview,
        browser: await launchChromium(),
      }),
    );
    await preview.listen();
    // Metro prints a long banner, which would scroll an earlier summary out of view.
    waitForMetro().then(() => printSummary(apiServer));
    await Promise.race([
      interrupted,
      childExited.then(() =>
        Promise.reject(new Error('The API or Metro exited.')),
      ),
    ]);
  } finally {
    metro.kill();
    await apiServer.stop();
  }
}

// process.exit() also ends Vite, and Playwright closes its browser on exit.
runServers().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
