import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/paths';
import type { CreatedImportKey } from '../src/services/api/types';
import { BOOKINGS, expect, getToday, test as baseTest } from './support';
import { getButton } from './support/authSteps';
import { getBookingRow } from './support/ticketSteps';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const SCRIPT_PATH = path.join(SERVER_DIRECTORY, 'scripts/upload_gds_files.py');
const RECORD_DIRECTORY = path.join(
  SERVER_DIRECTORY,
  'tests/imports/parsers/records/air',
);
const RECORD_PNR = 'QZ7A03';
// The script waits until a file has stopped growing.
const UPLOAD_TIMEOUT_MS = 30_000;

const test = baseTest.extend<{ watchedDirectory: string }>({
  async watchedDirectory({ apiServer, createApiClient }, provide, testInfo) {
    const directory = testInfo.outputPath('gds');
    await mkdir(directory);
    const api = await createApiClient('admin');
    const { data: importKey } = await api.post<CreatedImportKey>(
      '/import-keys',
      {
        label: 'Back office',
      },
    );
    const script = spawn(
      apiServer.pythonExecutable,
      [SCRIPT_PATH, directory, '--url', apiServer.url, '--watch'],
      {
        env: { ...process.env, FAREFOLD_IMPORT_KEY: importKey.key },
        stdio: 'ignore',
      },
    );
    const exit = once(script, 'exit');
    await provide(directory);
    script.kill();
    await exit;
  },
});

/** Copies an invented Amadeus record, as if the seeded PCC had issued it today. */
async function writeRecord(directory: string, fileName: string): Promise<void> {
  const record = await readFile(path.join(RECORD_DIRECTORY, fileName), 'utf8');
  const today = getToday().slice(2).replaceAll('-', '');
  await writeFile(
    path.join(directory, fileName),
    record.replaceAll('DEL1A2B00', 'DEL1A2B').replaceAll('261214', today),
  );
}

test('a GDS file in a watched directory appears in the open list, and its void record blocks Generate', async ({
  page,
  signIn,
  watchedDirectory,
}) => {
  await signIn('agent');
  await expect(getBookingRow(page, BOOKINGS.family.pnr)).toBeVisible();

  await writeRecord(watchedDirectory, 'international.air');

  const row = getBookingRow(page, RECORD_PNR);
  await expect(row).toContainText('New', { timeout: UPLOAD_TIMEOUT_MS });
  await row.click();
  await expect(getButton(page, 'Generate')).toBeEnabled();

  await writeRecord(watchedDirectory, 'void.air');

  await expect(getButton(page, 'Generate')).toBeDisabled({
    timeout: UPLOAD_TIMEOUT_MS,
  });
  await expect(page.getByText('This booking is void')).toBeVisible();
});
