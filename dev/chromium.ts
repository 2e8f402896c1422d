import { chromium, type Browser } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath = EXECUTABLE_NAMES.map(name =>
    which.sync(name, { nothrow: true }),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium is required, but PATH has none of: ${EXECUTABLE_NAMES.join(', ')}.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}
