import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getTab } from './authSteps';
import { getRadio } from './ticketSteps';

type SectionLabel = 'Display' | 'Branding' | 'Fees' | 'Sub-agencies';

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

export async function openControlPanel(
  page: Page,
  section: SectionLabel = 'Display',
): Promise<void> {
  await getTab(page, 'Control Panel').click();
  await getRadio(page, section).click();
}

export async function saveSettings(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your tickets use these settings')).toBeVisible();
}

export async function openSubAgency(page: Page, name: string): Promise<void> {
  await openControlPanel(page, 'Sub-agencies');
  await page.getByRole('button', { name }).click();
}
