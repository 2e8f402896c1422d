import type { FrameLocator } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import type {
  AgencySettings,
  Me,
  UploadedImage,
} from '../src/services/api/types';
import { BOOKINGS, expect, test, updateSettings } from './support';
import { getButton, getField, getTab } from './support/authSteps';
import {
  getSwitch,
  openControlPanel,
  openSubAgency,
  saveSettings,
} from './support/controlPanelSteps';
import { chooseFormat, getRadio, openPreview } from './support/ticketSteps';

async function fetchSettings(api: AxiosInstance): Promise<AgencySettings> {
  return (await api.get<AgencySettings>('/settings')).data;
}

async function expectPrintedImage(
  frame: FrameLocator,
  imageName: 'logo' | 'headerBanner',
  api: AxiosInstance,
  uploadUrl: string | null | undefined,
): Promise<void> {
  const { data: image } = await api.get<UploadedImage>(String(uploadUrl));
  await expect(frame.locator(`img[data-image=${imageName}]`)).toHaveCSS(
    'content',
    `url("${image.data_uri}")`,
  );
}

test('acceptance check 6: a hidden fare is left off the Itinerary and stays on DGCA', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await openControlPanel(page);
  await getSwitch(page, 'Fare').click();
  await saveSettings(page);
  await getTab(page, 'Tickets').click();

  const frame = await openPreview(page, BOOKINGS.exactTotal.pnr, 'Itinerary');
  const sheet = frame.locator('article.sheet');
  await expect(
    sheet.getByRole('heading', { name: /itinerary/i }),
  ).toBeVisible();
  await expect(sheet).toContainText(BOOKINGS.exactTotal.pnr);
  await expect(sheet).not.toContainText(/₹|\d\.\d\d|Base fare|Total/);

  await chooseFormat(page, 'DGCA');
  await expect(sheet).toContainText('Base fare');
  await expect(sheet).toContainText('₹5,000.00');
});

test('acceptance check 7: 10 percent on 5,000.00 prints 5,500.00 with the codes', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await openControlPanel(page, 'Fees');
  await getRadio(page, 'Percentage').click();
  await getField(page, 'Percent of the total').fill('10');
  await getSwitch(page, 'Fee codes').click();
  await getField(page, 'Prefix').fill('SF');
  await getField(page, 'Suffix').fill('DEL');
  await saveSettings(page);
  await getTab(page, 'Tickets').click();

  const frame = await openPreview(page, BOOKINGS.exactTotal.pnr);

  await expect(frame.getByText('SF Service fee DEL')).toBeVisible();
  await expect(frame.getByText('₹5,500.00')).toBeVisible();
});

test("acceptance check 8: a sub-agent's ticket has the sub-agency's name and logo", async ({
  page,
  signIn,
  createApiClient,
}) => {
  const api = await createApiClient('subAgent');
  const { data: me } = await api.get<Me>('/me');
  await signIn('subAgent');

  const frame = await openPreview(page, BOOKINGS.exactTotal.pnr);

  await expect(frame.getByText('Lotus Trails', { exact: true })).toBeVisible();
  await expect(frame.locator('article.sheet')).not.toContainText(/Sahyadri/i);
  await expectPrintedImage(frame, 'logo', api, me.sub_agency?.logo_url);
});

test('an uploaded banner prints on a ticket', async ({
  page,
  signIn,
  device,
  createApiClient,
}) => {
  const api = await createApiClient('admin');
  await signIn('admin');
  await openControlPanel(page, 'Branding');
  await device.pickImage(() => getButton(page, 'Add header banner').click());
  await saveSettings(page);
  await getTab(page, 'Tickets').click();

  const frame = await openPreview(page, BOOKINGS.exactTotal.pnr);

  const settings = await fetchSettings(api);
  await expectPrintedImage(
    frame,
    'headerBanner',
    api,
    settings.header_banner_url,
  );
});

test("saved settings reach another user's open Preview", async ({
  page,
  signIn,
  createApiClient,
}) => {
  await signIn('agent');
  const frame = await openPreview(page, BOOKINGS.exactTotal.pnr);
  await expect(frame.getByText('₹5,000.00')).toBeVisible();

  await updateSettings(await createApiClient('admin'), settings => ({
    ...settings,
    markup_value: '250',
  }));

  await expect(frame.getByText('₹5,250.00')).toBeVisible();
});

test.describe('after a concurrent save', () => {
  test.beforeEach(async ({ page, signIn, createApiClient }) => {
    await signIn('admin');
    await openControlPanel(page, 'Fees');
    await getField(page, 'Default tour code').fill('MINE');
    await updateSettings(await createApiClient('admin'), settings => ({
      ...settings,
      tour_code: 'THEIRS',
    }));
    await getButton(page, 'Save').click();
  });

  test('"Load their changes" shows their version', async ({ page }) => {
    await getButton(page, 'Load their changes').click();

    await expect(getField(page, 'Default tour code')).toHaveValue('THEIRS');
  });

  test('"Save mine anyway" replaces their version', async ({
    page,
    createApiClient,
  }) => {
    await getButton(page, 'Save mine anyway').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    const settings = await fetchSettings(await createApiClient('admin'));
    expect(settings.tour_code).toBe('MINE');
  });
});

for (const [validator, email] of [
  ['the form', 'desk@sahyadri'],
  ['the server', 'front..desk@sahyadri.example'],
] as const) {
  test(`Save focuses an email in another section that ${validator} refuses`, async ({
    page,
    signIn,
  }) => {
    await signIn('admin');
    await openControlPanel(page, 'Branding');
    await getField(page, 'Email').fill(email);
    await getRadio(page, 'Display').click();

    await getButton(page, 'Save').click();

    await expect(getField(page, 'Email')).toBeFocused();
    await expect(page.getByText('Enter an address like')).toBeInViewport();
  });
}

test('a sub-agency is added, renamed and deleted', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('newAdmin');
  await openControlPanel(page, 'Sub-agencies');
  await getButton(page, 'Add sub-agency').click();
  await getField(page, 'Name').fill('Coral Tours');
  await device.pickImage(() => getButton(page, 'Add logo').click());
  await getButton(page, 'Remove logo').waitFor();
  await getButton(page, 'Save').click();

  await openSubAgency(page, 'Coral Tours');
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await getField(page, 'Name').fill('Coral Holidays');
  await getButton(page, 'Save').click();

  await openSubAgency(page, 'Coral Holidays');
  await getButton(page, 'Delete sub-agency').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No sub-agencies yet')).toBeVisible();
});

test('a sub-agency with users cannot be deleted', async ({ page, signIn }) => {
  await signIn('admin');
  await openSubAgency(page, 'Lotus Trails');

  await getButton(page, 'Delete sub-agency').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('still has people in it')).toBeVisible();
});
