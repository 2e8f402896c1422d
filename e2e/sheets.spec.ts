import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton, getField, getTab } from './support/authSteps';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page, signIn }) => {
  await signIn('admin');
  await getTab(page, 'Profile').click();
  await getButton(page, 'Add a PCC').click();
});

function getSheetHeading(page: Page) {
  return page.getByRole('dialog').getByRole('heading', { name: 'Add' });
}

/** Drags the sheet down, and returns the heading's position before the drag. */
async function dragSheet(page: Page, distance: number) {
  await getSheetHeading(page).hover();
  const box = (await getSheetHeading(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    box.x + box.width / 2,
    box.y + box.height / 2 + distance,
    { steps: 20 },
  );
  await page.mouse.up();
  return box;
}

test('a long drag closes a sheet', async ({ page }) => {
  await dragSheet(page, 200);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a short drag returns a sheet to its position', async ({ page }) => {
  const initialBox = await dragSheet(page, 40);

  await expect
    .poll(() => getSheetHeading(page).boundingBox())
    .toEqual(initialBox);
});

test('a long drag asks before closing a changed sheet', async ({ page }) => {
  await getField(page, 'PCC').fill('BLR5E6F');

  const initialBox = await dragSheet(page, 200);
  await getButton(page, 'Keep editing').click();

  await expect
    .poll(() => getSheetHeading(page).boundingBox())
    .toEqual(initialBox);
});
