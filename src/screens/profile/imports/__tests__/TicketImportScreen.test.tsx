import { screen } from '@testing-library/react-native';

import {
  buildImportLog,
  buildMe,
  fillField,
  IMPORT_KEY,
  press,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../../../dev/testing';

const KEY = 'ffk_test9f3c';

async function openTicketImport() {
  const app = await renderApp({
    responders: {
      'GET /imports': {
        recent_imports: [],
        unlisted_pccs: [{ code: '7K2F', booking_count: 3 }],
      },
      'GET /import-keys': [IMPORT_KEY],
      'POST /import-keys': { ...IMPORT_KEY, key: KEY },
      'DELETE /import-keys/{key_id}': null,
      'PUT /agency': buildMe().agency,
    },
  });
  await press('Profile');
  await press(/Ticket import/);
  return app;
}

async function createKey() {
  const app = await openTicketImport();
  await press('New import key');
  await fillField('Key name', 'Front desk');
  await press('Create key');
  return app;
}

test('a new key can be shared', async () => {
  const { device } = await createKey();

  await press('Share key');

  expect(device.sharing.shareText).toHaveBeenCalledWith(KEY);
});

test('a new key stays on screen through a loss of connection', async () => {
  const { device } = await createKey();

  await setOnline(device, false);

  expect(screen.getByText(KEY)).toBeOnTheScreen();
});

test('dismissing a new key asks first', async () => {
  await createKey();

  await press('Close');

  expect(screen.getByText('Have you saved the key?')).toBeOnTheScreen();
});

test('a key is not shown again after Done', async () => {
  await createKey();

  await press('Done');
  await press('New import key');

  expect(screen.queryByText(KEY)).toBeNull();
});

test('a revoked key leaves the list', async () => {
  const { api } = await openTicketImport();
  await press('Revoke Back office');
  api.respond('GET /import-keys', []);

  await press('Revoke');

  expect(await screen.findByText('No keys yet')).toBeOnTheScreen();
});

test('an import that arrives is listed without a refresh', async () => {
  const { api } = await openTicketImport();
  await screen.findByText('Nothing has arrived yet');
  api.respond('GET /imports', {
    recent_imports: [buildImportLog()],
    unlisted_pccs: [],
  });

  await sendLiveMessage('imports');

  expect(await screen.findByText('1 ticket imported')).toBeOnTheScreen();
});

test("an unlisted PCC's button fills in its code", async () => {
  await openTicketImport();

  await press('Add 7K2F');

  expect(screen.getByLabelText('PCC')).toHaveDisplayValue('7K2F');
});

test("choosing the MIR time zone keeps the agency's other details", async () => {
  const { api } = await openTicketImport();

  await press('Local time');

  expect(api.getRequests('PUT /agency')[0]?.body).toEqual({
    iata_code: '14300000',
    gst_number: null,
    currency: 'INR',
    time_zone: 'Asia/Kolkata',
    mir_time_zone: 'local',
  });
});
