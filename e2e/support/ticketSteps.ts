import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import { spellOut } from '../../src/utils/spokenText';
import { getButton } from './authSteps';

type SearchModeLabel = 'PNR' | 'Ticket no.' | 'Name';
export type FormatLabel = 'Separate' | 'All in one' | 'Itinerary' | 'DGCA';

/** The list row of `pnr`, whose accessible name starts with the PNR spelled out. */
export function getBookingRow(page: Page, pnr: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${spellOut(pnr)},`) });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search by PNR' });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export async function searchFor(
  page: Page,
  mode: SearchModeLabel,
  text: string,
): Promise<void> {
  await getSearchField(page).fill(text);
  await getRadio(page, mode).click();
  await getButton(page, 'Search').click();
}

/** Opens Ticket detail from the Tickets tab, by a search that has one match. */
export async function openBooking(page: Page, pnr: string): Promise<void> {
  await searchFor(page, 'PNR', pnr);
  await getButton(page, 'Generate').waitFor();
}

/** Chooses a format in Preview, and returns the frame that shows its pages. */
export async function chooseFormat(
  page: Page,
  format: FormatLabel,
): Promise<FrameLocator> {
  await getRadio(page, format).click();
  await expect(getRadio(page, format)).toBeChecked();
  const frame = page.frameLocator('iframe[title="Ticket preview"]');
  await frame.locator('article.sheet').first().waitFor();
  return frame;
}

export async function openPreview(
  page: Page,
  pnr: string,
  format: FormatLabel = 'Separate',
): Promise<FrameLocator> {
  await openBooking(page, pnr);
  await getButton(page, 'Generate').click();
  return chooseFormat(page, format);
}

export async function openEmailSheet(
  page: Page,
  pnr: string,
  format: FormatLabel = 'Separate',
): Promise<void> {
  await openPreview(page, pnr, format);
  await getButton(page, 'Email').click();
}

export async function openPassengerOptions(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('button', { name: `Options for ${name}` }).click();
}
