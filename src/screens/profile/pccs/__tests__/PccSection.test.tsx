import { screen } from '@testing-library/react-native';

import {
  buildMe,
  buildPcc,
  fillField,
  press,
  renderApp,
  setOnline,
} from '../../../../../dev/testing';

async function openProfile(me = buildMe()) {
  const app = await renderApp({
    responders: {
      'GET /me': me,
      'POST /pccs': buildPcc('BLR5E6F'),
      'PUT /pccs/default': null,
      'DELETE /pccs/{pcc_id}': null,
    },
  });
  await press('Profile');
  return app;
}

test('a PCC is sent in upper case without spaces', async () => {
  const { api } = await openProfile();
  await press('Add a PCC');

  await fillField('PCC', ' blr 5e6f');
  await press('Add PCC');

  expect(api.getRequests('POST /pccs')[0]?.body).toEqual({
    code: 'BLR5E6F',
    label: '',
  });
});

test('an added PCC appears in the list', async () => {
  const { api } = await openProfile(buildMe({ pccs: [] }));
  await press('Add a PCC');
  await fillField('PCC', 'BLR5E6F');
  api.respond('GET /me', buildMe({ pccs: [buildPcc('BLR5E6F', 'Bengaluru')] }));

  await press('Add PCC');

  expect(await screen.findByText('Bengaluru')).toBeOnTheScreen();
});

test('a typed PCC survives a loss of connection', async () => {
  const { device } = await openProfile();
  await press('Add a PCC');
  await fillField('PCC', 'BLR5E6F');

  await setOnline(device, false);
  await setOnline(device, true);

  expect(screen.getByLabelText('PCC')).toHaveDisplayValue('BLR5E6F');
});

test('Set as my default sends the code', async () => {
  const { api } = await openProfile();

  await press(/BOM3C4D/);
  await press('Set as my default');

  expect(api.getRequests('PUT /pccs/default')[0]?.body).toEqual({
    code: 'BOM3C4D',
  });
});

test('a PCC is removed only after the confirmation', async () => {
  const { api } = await openProfile();
  await press(/BOM3C4D/);
  await press('Remove PCC');
  expect(api.getRequests('DELETE /pccs/{pcc_id}')).toEqual([]);

  await press('Remove');

  expect(api.getRequests('DELETE /pccs/{pcc_id}')[0]?.path).toBe(
    '/pccs/pcc-BOM3C4D',
  );
});

test('a failed removal is explained', async () => {
  const { api } = await openProfile();
  api.fail('DELETE /pccs/{pcc_id}', 'timeout');
  await press(/BOM3C4D/);
  await press('Remove PCC');

  await press('Remove');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});

test('a long list shows its last PCC on request', async () => {
  const pccs = Array.from({ length: 8 }, (_, index) => buildPcc(`PCC${index}`));
  await openProfile(buildMe({ pccs, user: { default_pcc: 'PCC0' } }));
  expect(screen.queryByText('PCC7')).toBeNull();

  await press('Show all 8');

  expect(screen.getByText('PCC7')).toBeOnTheScreen();
});
