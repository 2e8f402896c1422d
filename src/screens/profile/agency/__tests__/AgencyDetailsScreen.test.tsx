import { screen } from '@testing-library/react-native';

import {
  buildMe,
  fillField,
  press,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../../../dev/testing';

async function openAgencyDetails(me = buildMe()) {
  const app = await renderApp({
    responders: { 'GET /me': me, 'PUT /agency': me.agency },
  });
  await press('Profile');
  await press(/Agency details/);
  return app;
}

test('an emptied IATA code is saved as null', async () => {
  const { api } = await openAgencyDetails();

  await fillField('IATA code', ' ');
  await press('Save');

  expect(api.getRequests('PUT /agency')[0]?.body).toMatchObject({
    iata_code: null,
  });
});

test('a GSTIN with a wrong check character is not sent', async () => {
  const { api } = await openAgencyDetails();

  await fillField('GSTIN', '27AAPFU0939F1ZO');
  await press('Save');

  expect(
    screen.getByText(/One of these characters is wrong/),
  ).toBeOnTheScreen();
  expect(api.getRequests('PUT /agency')).toEqual([]);
});

test('a saved time zone that the list lacks can be chosen again', async () => {
  const { api } = await openAgencyDetails(
    buildMe({ agency: { time_zone: 'Africa/Nairobi' } }),
  );
  await press('Time zone: Africa/Nairobi');
  await press(/Nepal/);

  await press('Time zone: Nepal');
  await press(/Nairobi/);
  await press('Save');

  expect(api.getRequests('PUT /agency')[0]?.body).toMatchObject({
    time_zone: 'Africa/Nairobi',
  });
});

test('another currency warns that fixed fees are not converted', async () => {
  await openAgencyDetails();

  await press('Currency: Indian rupee');
  await press(/UAE dirham/);

  expect(screen.getByText(/aren't converted/)).toBeOnTheScreen();
});

test("saving keeps another administrator's change to an untouched field", async () => {
  const { api } = await openAgencyDetails();
  await fillField('IATA code', '14311111');
  api.respond('GET /me', buildMe({ agency: { currency: 'AED' } }));
  await sendLiveMessage('account');

  await press('Save');

  expect(api.getRequests('PUT /agency')[0]?.body).toMatchObject({
    iata_code: '14311111',
    currency: 'AED',
  });
});

test('a failed save keeps the input', async () => {
  const { api } = await openAgencyDetails();
  api.fail('PUT /agency', 'unreachable');
  await fillField('IATA code', '14311111');

  await press('Save');

  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('IATA code')).toHaveDisplayValue('14311111');
});

test('offline, Save is disabled and the input stays', async () => {
  const { device } = await openAgencyDetails();
  await fillField('IATA code', '14311111');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByLabelText('IATA code')).toHaveDisplayValue('14311111');
});

test('leaving with changes asks first', async () => {
  await openAgencyDetails();
  await fillField('IATA code', '14311111');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving returns to Profile without asking', async () => {
  await openAgencyDetails();
  await fillField('IATA code', '14311111');

  await press('Save');

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.getByText('Agency details saved.')).toBeOnTheScreen();
});
