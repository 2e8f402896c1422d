/** Playwright's `test`, with one real server per worker and the seed restored for each test. */
import { test as baseTest, expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { preview } from 'vite';

import {
  createAnonymousClient,
  createApiClient,
  requestToken,
} from '../../dev/apiClient';
import { startApiServer, type ApiServer } from '../../dev/apiServer';
import type { LoginName } from '../../dev/fixtures/seed';
import { TOKEN_STORAGE_KEY } from '../../dev/preview/contract';
import { createServingConfig, HOST } from '../../dev/preview/viteConfig';
import { importTickets } from './apiData';
import { createCapture, type Capture, type CaptureOptions } from './capture';
import { Device, recordOpenedUrls } from './device';
import { Mailbox } from './mailbox';

const SERVER_START_TIMEOUT_MS = 120_000;
// The browser logs these itself: failed requests, and init scripts in the sandboxed iframe.
const EXPECTED_CONSOLE_ERROR =
  /^(Failed to load resource|WebSocket connection to|Blocked script execution)/;

interface WorkerFixtures {
  apiServer: ApiServer;
  previewUrl: string;
}

interface TestFixtures extends CaptureOptions {
  restoredSeed: void;
  /** Stores a token for `loginName` and opens the app. */
  signIn(loginName: LoginName): Promise<void>;
  createApiClient(loginName: LoginName): Promise<AxiosInstance>;
  importTickets(tickets: object[], loginName?: LoginName): Promise<void>;
  mailbox: Mailbox;
  device: Device;
  capture: Capture;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  apiServer: [
    async ({}, provide) => {
      const dataDirectory = await mkdtemp(
        path.join(tmpdir(), 'farefold-data-'),
      );
      const apiServer = await startApiServer({
        dataDirectory,
        pythonExecutable: process.env.E2E_PYTHON_EXECUTABLE,
      });
      await provide(apiServer);
      await apiServer.stop();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({ apiServer, browser }, provide) => {
      const server = await preview({
        ...createServingConfig({ apiUrl: apiServer.url, port: 0, browser }),
        build: { outDir: process.env.E2E_BUILD_DIRECTORY },
        // The proxy reports every socket that a closing page drops.
        logLevel: 'silent',
      });
      const { port } = server.httpServer.address() as AddressInfo;
      await provide(`http://${HOST}:${port}`);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  restoredSeed: [
    async ({ apiServer }, provide) => {
      await createAnonymousClient(apiServer.url).post('/dev/reset');
      await provide();
    },
    { auto: true },
  ],

  async page({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !EXPECTED_CONSOLE_ERROR.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await recordOpenedUrls(page);
    await provide(page);
    expect(errors, 'console errors').toEqual([]);
  },

  signIn: ({ apiServer, previewUrl, page }, provide) =>
    provide(async loginName => {
      const token = await requestToken(apiServer.url, loginName);
      await page.context().setStorageState({
        cookies: [],
        origins: [
          {
            origin: previewUrl,
            localStorage: [{ name: TOKEN_STORAGE_KEY, value: token }],
          },
        ],
      });
      await page.goto('/');
    }),

  createApiClient: ({ apiServer }, provide) =>
    provide(loginName => createApiClient(apiServer.url, loginName)),

  importTickets: ({ apiServer }, provide) =>
    provide(async (tickets, loginName = 'admin') => {
      await importTickets(
        await createApiClient(apiServer.url, loginName),
        tickets,
      );
    }),

  mailbox: ({ apiServer }, provide) => provide(new Mailbox(apiServer)),

  device: ({ page }, provide) => provide(new Device(page)),

  captureMode: ['accessibility', { option: true }],

  async capture({ page, captureMode }, provide) {
    test.slow();
    await provide(await createCapture(page, captureMode));
  },
});
