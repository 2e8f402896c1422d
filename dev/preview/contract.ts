/** What the page, the preview's server and the Playwright tests agree on. */
import type { ImagePickResult } from '../../src/services/device/types';

export const API_PATH = '/api';
export const PDF_PATH = '/print-pdf';
export const TOKEN_STORAGE_KEY = 'farefold.token';

export type ImagePickFailure = Exclude<ImagePickResult['status'], 'picked'>;

/** The fake device's state, which tests read and write as `window.fakeDevice`. */
export interface FakeDeviceState {
  /** File names by object URL. */
  temporaryFiles: Map<string, string>;
  sharedTexts: string[];
  openedUrls: string[];
  /** When set, the next pick resolves with this status and opens no file chooser. */
  nextImagePickStatus?: ImagePickFailure;
}

declare global {
  interface Window {
    fakeDevice: FakeDeviceState;
  }
}
