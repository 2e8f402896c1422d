import { transformAsync } from '@babel/core';
import type { Browser } from '@playwright/test';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

import { ROOT_DIRECTORY } from '../paths';
import { API_PATH } from './contract';
import { createPdfPrinterPlugin } from './pdfPrinter';

export const HOST = '127.0.0.1';

// Libraries ship their browser code in `.web` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-calendars ships JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs the Babel plugin that Reanimated's hooks need, as Metro does. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: ROOT_DIRECTORY,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

function createBaseConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules', '.vite'),
    logLevel: 'error',
    clearScreen: false,
    define: { __DEV__: String(isDevelopment), global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
      },
    },
    plugins: [workletsPlugin],
  };
}

export function createBuildConfig(outputDirectory: string): InlineConfig {
  return {
    ...createBaseConfig(false),
    build: {
      outDir: outputDirectory,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
}

interface ServingOptions {
  apiUrl: string;
  /** 0 selects a free port. */
  port: number;
  /** Prints the PDFs. */
  browser: Browser;
}

/** Configures Vite's `createServer` and `preview` to serve the page, the API and PDFs on one origin. */
export function createServingConfig({
  apiUrl,
  port,
  browser,
}: ServingOptions): InlineConfig {
  const baseConfig = createBaseConfig(true);
  const serverOptions = {
    host: HOST,
    port,
    strictPort: true,
    proxy: {
      [`${API_PATH}/`]: {
        target: apiUrl,
        ws: true,
        rewrite: (url: string) => url.slice(API_PATH.length),
      },
    },
  };
  return {
    ...baseConfig,
    plugins: [baseConfig.plugins, createPdfPrinterPlugin(browser)],
    server: serverOptions,
    preview: serverOptions,
  };
}
