import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildTicket } from '../../../../dev/fixtures/builders';
import {
  advanceTime,
  fillField,
  press,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../../dev/testing';
import { createTicketApi, getButton } from './steps';

const SEARCH_LABEL = 'Search by PNR, ticket number or name';

async function typeSearch(text: string, api = createTicketApi()) {
  const app = await renderApp({ api });
  await fillField(SEARCH_LABEL, text);
  return app;
}

test('the mode switch replaces the PCC and date chips until Cancel', async () => {
  await typeSearch('AB');
  expect(screen.queryByText('DEL1A2B')).toBeNull();

  await press('Cancel');

  expect(screen.getByText('DEL1A2B')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'PNR' })).toBeNull();
});

test("Android's back button ends the search", async () => {
  await renderApp({ api: createTicketApi() });
  await screen.findByText('AB12CD');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await fillField(SEARCH_LABEL, 'AB');
  platform.restore();

  const [, handleBackPress] = addListener.mock.lastCall ?? [];
  await act(async () =>
    handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByText('DEL1A2B')).toBeOnTheScreen();
});

test('an incomplete PNR blocks the search and says why', async () => {
  await typeSearch('AB12');

  expect(
    await screen.findByText('A PNR has exactly 6 letters or digits.'),
  ).toBeOnTheScreen();
  expect(getButton('Search')).toBeDisabled();
});

test('thirteen pasted digits are searched as a ticket number', async () => {
  const { api } = await typeSearch('098-1234567890');

  await press('Search');

  expect(api.getRequests('GET /tickets/search')[0]?.params).toEqual({
    ticket: '0981234567890',
  });
});

test('a single match opens its booking', async () => {
  await typeSearch('ab12cd');

  await press('Search');

  expect(
    await screen.findByRole('button', { name: 'Generate' }),
  ).toBeOnTheScreen();
});

test('a live update does not open a single match a second time', async () => {
  await typeSearch('ab12cd');
  await press('Search');
  await press('Back');
  await advanceTime(1000);

  await sendLiveMessage('tickets');

  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull();
});

test('a search that finishes after Cancel opens nothing', async () => {
  const api = createTicketApi(undefined, {
    'GET /tickets/search': () =>
      new Promise(resolve => setTimeout(() => resolve([buildTicket()]), 2000)),
  });
  await typeSearch('ab12cd', api);
  await press('Search');

  await press('Cancel');
  await advanceTime(3000);

  expect(api.getRequests('GET /tickets/{ticket_id}')).toEqual([]);
});

test('several matches are listed with their issue dates', async () => {
  const earlierTicket = buildTicket({
    id: 'ticket-2',
    issue_date: '2026-11-02',
  });
  await typeSearch(
    'ab12cd',
    createTicketApi(undefined, {
      'GET /tickets/search': [buildTicket(), earlierTicket],
    }),
  );

  await press('Search');

  expect(await screen.findByText('2 bookings found')).toBeOnTheScreen();
  expect(screen.getByText('Issued 2 Nov 2026')).toBeOnTheScreen();
});

test('six letters that are no PNR can be searched as a name', async () => {
  const api = createTicketApi();
  api.refuse('GET /tickets/search', 404, 'not_found');
  await typeSearch('sharma', api);
  await press('Search');

  await press('Search by name instead');

  expect(api.getRequests('GET /tickets/search').at(-1)?.params).toEqual({
    name: 'sharma',
  });
});

test('typed text survives going offline', async () => {
  const { device } = await typeSearch('ab12cd');

  await setOnline(device, false);

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('ab12cd');
  expect(getButton('Search')).toBeDisabled();
});
