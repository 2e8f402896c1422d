import type { Locator } from '@playwright/test';

import { expect, test, updateSettings } from '../support';
import { getButton, getField, getTab } from '../support/authSteps';
import {
  getSwitch,
  openControlPanel,
  openSubAgency,
  saveSettings,
} from '../support/controlPanelSteps';
import { chooseFormat, getRadio } from '../support/ticketSteps';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView();
  });
}

test('display', async ({ page, signIn, device, capture }) => {
  await signIn('admin');
  await openControlPanel(page);
  await getSwitch(page, 'OB fees').click();
  await expect(page.getByText('1 unsaved change')).toBeVisible();
  await capture('control-panel-display', { isMain: true });

  await getTab(page, 'Help').click();
  await expect(page.getByText('Save your changes?')).toBeVisible();
  await capture('control-panel-leaving');

  await getButton(page, 'Keep editing').click();
  await device.setOnline(false);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await capture('control-panel-offline');

  await device.setOnline(true);
  await saveSettings(page);
  await scrollToTop(page.getByRole('heading', { name: 'Travel class' }));
  await capture('control-panel-saved');
});

test('branding', async ({ page, signIn, device, capture }) => {
  await signIn('admin');
  await openControlPanel(page, 'Branding');
  await expect(
    page.getByRole('img', { name: 'Your logo' }).first(),
  ).toBeVisible();
  await capture('control-panel-branding', { isMain: true });

  await scrollToTop(page.getByRole('heading', { name: 'Brand colour' }));
  await capture('control-panel-brand-colour', { isMain: true });

  await getField(page, 'Website').fill('sahyadri journeys');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a web address')).toBeVisible();
  await scrollToTop(page.getByText('Website', { exact: true }));
  await capture('control-panel-invalid');

  await device.setNextImagePickStatus('tooLarge');
  await getButton(page, 'Replace logo').click();
  await device.setNextImagePickStatus('permissionDenied');
  await getButton(page, 'Add header banner').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Logo and banners' }));
  await capture('control-panel-image-failures');

  await page.route('**/api/uploads', () => {});
  await device.pickImage(() => getButton(page, 'Add header banner').click());
  await expect(page.getByText('Uploading')).toBeVisible();
  await capture('control-panel-uploading');
});

test('fees and the sample', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await openControlPanel(page, 'Fees');
  await getField(page, 'Fee per ticket').fill('250');
  await getSwitch(page, 'Fee codes').click();
  await getField(page, 'Prefix').fill('SF');
  await getField(page, 'Suffix').fill('DEL');
  await getField(page, 'Suffix').blur();
  await scrollToTop(page.getByRole('heading', { name: 'Control Panel' }));
  await capture('control-panel-fees', { isMain: true });

  await scrollToTop(getSwitch(page, 'Fee codes'));
  await capture('control-panel-codes');

  await getButton(page, 'Preview').click();
  await page.getByRole('heading', { name: 'Sample ticket' }).waitFor();
  await chooseFormat(page, 'Separate');
  await capture('control-panel-sample', { isMain: true });

  await getButton(page, 'Back').click();
  await getRadio(page, 'Percentage').click();
  await expect(page.getByText('The most you can add')).toBeVisible();
  await capture('control-panel-fee-invalid');
});

test('failed saves', async ({ page, signIn, createApiClient, capture }) => {
  await signIn('admin');
  await openControlPanel(page);
  await getSwitch(page, 'Taxes').click();
  await updateSettings(await createApiClient('admin'), settings => ({
    ...settings,
    tour_code: 'WINTER',
  }));
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save mine anyway')).toBeVisible();
  await capture('control-panel-conflict', { isMain: true });

  await getButton(page, 'Keep editing').click();
  await page.route('**/api/settings', route => route.abort());
  await getButton(page, 'Save').click();
  await expect(page.getByText("server can't be reached")).toBeVisible();
  await capture('control-panel-save-failed');
});

test('loading and failed loading', async ({ page, signIn, capture }) => {
  await page.route('**/api/settings', () => {});
  await signIn('admin');
  await getTab(page, 'Control Panel').click();
  await page.getByRole('heading', { name: 'Control Panel' }).waitFor();
  await capture('control-panel-loading');

  await page.route('**/api/settings', route => route.abort());
  await page.reload();
  await getTab(page, 'Control Panel').click();
  await expect(page.getByText("Your settings didn't load")).toBeVisible();
  await capture('control-panel-error');
});

test('sub-agencies', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await openControlPanel(page, 'Sub-agencies');
  await expect(page.getByText('Lotus Trails')).toBeVisible();
  await capture('sub-agencies-list', { isMain: true });

  await openSubAgency(page, 'Lotus Trails');
  await expect(getField(page, 'Name')).toHaveValue('Lotus Trails');
  await capture('sub-agency-form', { isMain: true });

  await getButton(page, 'Delete sub-agency').click();
  await expect(page.getByText('Delete Lotus Trails?')).toBeVisible();
  await capture('sub-agency-delete');

  await getButton(page, 'Delete').click();
  await expect(page.getByText('still has people in it')).toBeVisible();
  await capture('sub-agency-in-use');
});

test('no sub-agencies', async ({ page, signIn, capture }) => {
  await signIn('newAdmin');
  await openControlPanel(page, 'Sub-agencies');
  await expect(page.getByText('No sub-agencies yet')).toBeVisible();
  await capture('sub-agencies-empty', { isMain: true });

  await getButton(page, 'Add sub-agency').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText("Enter the sub-agency's name.")).toBeVisible();
  await capture('sub-agency-invalid');
});
