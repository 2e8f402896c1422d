import { screen } from '@testing-library/react-native';

import {
  buildOverride,
  buildPassenger,
  buildSettings,
  buildTicket,
} from '../../../../dev/fixtures/builders';
import {
  fillField,
  press,
  type Responders,
  setOnline,
} from '../../../../dev/testing';
import { createTicketApi, getButton, openDetail } from './steps';

const TICKET_WITH_OVERRIDE = buildTicket({
  passengers: [
    buildPassenger({ override: buildOverride({ markup_value: '250.00' }) }),
    buildPassenger({ index: 1, name: 'RAO/KABIR MSTR' }),
  ],
});

async function openOptions(
  ticket = buildTicket(),
  responders: Responders = {},
  name = /^Options for Asha Rao/,
) {
  const app = await openDetail(
    createTicketApi(ticket, {
      'PUT /passenger-overrides': buildOverride(),
      'DELETE /passenger-overrides/{override_id}': null,
      ...responders,
    }),
  );
  await press(name);
  return app;
}

test('the options are saved for the ticket number, with the fee as typed', async () => {
  const { api } = await openOptions();
  await press('Hide fare');
  await fillField('Service fee', '₹ 1,250');
  await fillField('Note', ' Wheelchair booked ');

  await press('Save');

  expect(api.getRequests('PUT /passenger-overrides')[0]?.body).toEqual({
    ticket_id: 'ticket-1',
    ticket_number: '0981234567890',
    hide_fare: true,
    markup_value: '1250',
    note: 'Wheelchair booked',
  });
});

test.each([
  ['0', '0'],
  ['', null],
])('the fee %j is saved as %j', async (text, value) => {
  const { api } = await openOptions(TICKET_WITH_OVERRIDE);
  await fillField('Service fee', text);

  await press('Save');

  expect(api.getRequests('PUT /passenger-overrides')[0]?.body).toMatchObject({
    markup_value: value,
  });
});

test('a fee that is no amount is refused beside its field', async () => {
  const { api } = await openOptions();
  await fillField('Service fee', '12,5');

  await press('Save');

  expect(screen.getByText(/Enter an amount in INR/)).toBeOnTheScreen();
  expect(api.getRequests('PUT /passenger-overrides')).toEqual([]);
});

test('a percentage is worked out on the fare', async () => {
  await openOptions(buildTicket(), {
    'GET /settings': buildSettings({ markup_type: 'percent' }),
  });

  await fillField('Service fee', '10');

  expect(
    screen.getByText('Adds ₹491.00 to a fare of ₹4,910.00.'),
  ).toBeOnTheScreen();
});

test('a shared fare names the earlier passenger whose fee applies', async () => {
  await openOptions(TICKET_WITH_OVERRIDE, {}, /^Options for Kabir Rao/);

  expect(
    screen.getByText(/Asha Rao's fee is the one that is added/),
  ).toBeOnTheScreen();
});

test('a confirmed reset deletes the override', async () => {
  const { api } = await openOptions(TICKET_WITH_OVERRIDE);

  await press('Reset to agency settings');
  await press('Reset');

  expect(
    api.getRequests('DELETE /passenger-overrides/{override_id}')[0]?.path,
  ).toBe('/passenger-overrides/override-1');
});

test('a failed save is shown and keeps the input', async () => {
  const { api } = await openOptions();
  api.fail('PUT /passenger-overrides', 'timeout');
  await fillField('Note', 'Wheelchair booked');

  await press('Save');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wheelchair booked');
});

test('typed input survives going offline', async () => {
  const { device } = await openOptions();
  await fillField('Note', 'Wheelchair booked');

  await setOnline(device, false);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wheelchair booked');
  expect(getButton('Save')).toBeDisabled();
});
