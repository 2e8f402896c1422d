/** What a scene does with a state that it has reached: write screenshots, or run axe-core. */
import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../../dev/paths';

export interface CaptureOptions {
  captureMode: 'accessibility' | 'screenshots';
}

/** `isMain` adds screenshots on a small phone. */
export type Capture = (
  name: string,
  options?: { isMain?: boolean },
) => Promise<void>;

export const PHONE = {
  fileSuffix: '',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  fileSuffix: '-small',
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 100;
const MAX_FRAME_COUNT = 6;

async function emulatePhone(
  page: Page,
  session: CDPSession,
  phone: typeof PHONE,
): Promise<void> {
  await page.setViewportSize(phone.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });
}

/** Returns the first frame that repeats, or the last one of an endless animation. */
async function waitForStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

async function checkAccessibility(
  page: Page,
  stateName: string,
): Promise<void> {
  // axe-core cannot run inside the preview's iframe, whose sandbox forbids scripts.
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect.soft(descriptions, `axe-core violations in ${stateName}`).toEqual([]);
}

export async function createCapture(
  page: Page,
  mode: CaptureOptions['captureMode'],
): Promise<Capture> {
  const session = await page.context().newCDPSession(page);
  await emulatePhone(page, session, PHONE);

  return async (name, { isMain = false } = {}) => {
    // A pointer that rests on the last target would show a hover state, which phones lack.
    await page.mouse.move(0, 0);
    const phones =
      isMain && mode === 'screenshots' ? [PHONE, SMALL_PHONE] : [PHONE];
    for (const phone of phones) {
      await emulatePhone(page, session, phone);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        const frame = await waitForStableFrame(page);
        const stateName = `${name}-${colorScheme}${phone.fileSuffix}`;
        if (mode === 'screenshots') {
          await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
          await writeFile(
            path.join(SCREENSHOT_DIRECTORY, `${stateName}.png`),
            frame,
          );
        } else {
          await checkAccessibility(page, stateName);
        }
      }
    }
    await emulatePhone(page, session, PHONE);
    await page.emulateMedia({ colorScheme: 'light' });
  };
}
