import type { Sharing } from '../../../src/services/device/types';
import { deviceState } from './state';

// Chromium drops downloads beyond ten per second.
const DOWNLOAD_INTERVAL_MS = 120;

/** Shares PDFs as downloads, and text through the clipboard. */
export const sharing: Sharing = {
  async sharePdfs(files) {
    for (const file of files) {
      const link = document.createElement('a');
      link.href = file.uri;
      link.download = file.name;
      link.click();
      await new Promise<void>(resolve =>
        setTimeout(resolve, DOWNLOAD_INTERVAL_MS),
      );
    }
  },
  async shareText(text) {
    deviceState.sharedTexts.push(text);
    await navigator.clipboard.writeText(text);
  },
};
