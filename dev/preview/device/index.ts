import type {
  DeviceServices,
  PdfCreator,
  TokenStorage,
} from '../../../src/services/device/types';
import { PDF_PATH, TOKEN_STORAGE_KEY } from '../contract';
import { connectivity } from './connectivity';
import { HtmlView } from './HtmlView';
import { imagePicker } from './imagePicker';
import { sharing } from './sharing';
import { createTemporaryFile, temporaryStorage } from './temporaryFiles';

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

const pdfCreator: PdfCreator = {
  async createPdf({ html, fileName }) {
    const response = await fetch(PDF_PATH, { method: 'POST', body: html });
    if (!response.ok) {
      throw new Error(`POST ${PDF_PATH} returned status ${response.status}.`);
    }
    return createTemporaryFile(await response.blob(), fileName);
  },
};

export const browserDeviceServices: DeviceServices = {
  tokenStorage,
  connectivity,
  imagePicker,
  pdfCreator,
  sharing,
  temporaryStorage,
  HtmlView,
};
