import { createCanvas } from '@napi-rs/canvas';
import {
  expect,
  type Download,
  type FileChooser,
  type Page,
} from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { PDF_PATH, type ImagePickFailure } from '../../dev/preview/contract';

const PDF_URL_PATTERN = `**${PDF_PATH}`;

export interface SharedFile {
  name: string;
  content: Buffer;
}

type PickedFile = Parameters<FileChooser['setFiles']>[0];

function drawSampleImage(): PickedFile {
  const canvas = createCanvas(240, 240);
  const context = canvas.getContext('2d');
  context.fillStyle = '#14509e';
  context.fillRect(0, 0, 240, 240);
  context.fillStyle = '#f6b73c';
  context.arc(120, 120, 64, 0, 2 * Math.PI);
  context.fill();
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: canvas.toBuffer('image/png'),
  };
}

/** Controls and observes the fake device services of dev/preview/device. */
export class Device {
  constructor(private readonly page: Page) {}

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.context().setOffline(!isOnline);
  }

  async pickImage(
    openPicker: () => Promise<void>,
    file: PickedFile = drawSampleImage(),
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(file);
  }

  setNextImagePickStatus(status: ImagePickFailure): Promise<void> {
    return this.page.evaluate(value => {
      window.fakeDevice.nextImagePickStatus = value;
    }, status);
  }

  async failPdfCreation(): Promise<void> {
    await this.page.route(PDF_URL_PATTERN, route => route.abort());
  }

  async suspendPdfCreation(): Promise<void> {
    await this.page.route(PDF_URL_PATTERN, () => {});
  }

  restorePdfCreation(): Promise<void> {
    return this.page.unroute(PDF_URL_PATTERN);
  }

  async waitForSharedFiles(
    fileCount: number,
    share: () => Promise<void>,
  ): Promise<SharedFile[]> {
    const downloads: Download[] = [];
    const addDownload = (download: Download) => downloads.push(download);
    this.page.on('download', addDownload);
    await share();
    await expect
      .poll(() => downloads.length, {
        message: 'shared file count',
        timeout: 60_000,
      })
      .toBe(fileCount);
    this.page.off('download', addDownload);
    return Promise.all(
      downloads.map(async download => ({
        name: download.suggestedFilename(),
        content: await readFile(await download.path()),
      })),
    );
  }

  getSharedTexts(): Promise<string[]> {
    return this.page.evaluate(() => window.fakeDevice.sharedTexts);
  }

  getTemporaryFileNames(): Promise<string[]> {
    return this.page.evaluate(() => [
      ...window.fakeDevice.temporaryFiles.values(),
    ]);
  }

  /** Returns the URLs passed to `Linking.openURL`, which tests record and do not open. */
  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.fakeDevice.openedUrls);
  }

  /** Returns the names of all entries that the page has persisted, of any kind. */
  readStorage(): Promise<string[]> {
    return this.page.evaluate(async () => [
      ...Object.keys(localStorage),
      ...Object.keys(sessionStorage),
      ...(await caches.keys()),
      ...(await indexedDB.databases()).map(({ name }) => String(name)),
      ...document.cookie.split('; ').filter(Boolean),
    ]);
  }
}

/** react-native-web implements `Linking.openURL` with `window.open`. */
export async function recordOpenedUrls(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.open = url => {
      window.fakeDevice.openedUrls.push(String(url));
      return null;
    };
  });
}
