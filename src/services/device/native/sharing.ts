import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { Sharing, TemporaryFile } from '../types';
import { createTemporaryDirectory, deletePath } from './temporaryFiles';

/** Android settles when a receiver is chosen, which may read the file much later. */
const ANDROID_GRACE_PERIOD_MS = 10 * 60_000;

async function openPdfShareSheet(urls: string[]): Promise<void> {
  await Share.open({
    // `urls` selects ACTION_SEND_MULTIPLE, which fewer Android apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: 'application/pdf',
    failOnCancel: false,
  });
}

/** Returns the URL of a copy that outlives `file`, until the grace period ends. */
async function createExpiringCopy(file: TemporaryFile): Promise<string> {
  const directory = await createTemporaryDirectory();
  setTimeout(() => deletePath(directory), ANDROID_GRACE_PERIOD_MS);
  const path = `${directory}/${file.name}`;
  await RNFS.copyFile(file.uri, path);
  return `file://${path}`;
}

export const sharing: Sharing = {
  async sharePdfs(files) {
    const urls =
      Platform.OS === 'android'
        ? await Promise.all(files.map(createExpiringCopy))
        : files.map(file => file.uri);
    await openPdfShareSheet(urls);
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
