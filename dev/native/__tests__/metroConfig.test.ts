import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Evaluates `expression` in a Node process, where `config` is metro.config.js. */
function evaluateWithConfig(serverUrl: string, expression: string) {
  const script = `const config = require('./metro.config'); ${expression}`;
  return spawnSync(process.execPath, ['--eval', script], {
    cwd: path.resolve(__dirname, '../../..'),
    env: { ...process.env, FAREFOLD_SERVER_URL: serverUrl },
    encoding: 'utf8',
  });
}

function startBundle(serverUrl: string, dev: boolean) {
  return evaluateWithConfig(
    serverUrl,
    `config.transformer.getTransformOptions([], { dev: ${dev} })`,
  );
}

test.each(['', 'http://api.farefold.example', 'https://'])(
  'a release bundle refuses the server URL "%s"',
  serverUrl => {
    expect(startBundle(serverUrl, false).stderr).toContain(
      `in FAREFOLD_SERVER_URL, but its value is "${serverUrl}"`,
    );
  },
);

test('a release bundle accepts an HTTPS server URL', () => {
  expect(startBundle('https://api.farefold.example', false).status).toBe(0);
});

test('a debug bundle needs no server URL', () => {
  expect(startBundle('', true).status).toBe(0);
});

test('the server URL is part of the transform cache key', () => {
  const { stdout } = evaluateWithConfig(
    'https://api.farefold.example',
    'process.stdout.write(config.cacheVersion)',
  );

  expect(stdout).toBe('https://api.farefold.example');
});
