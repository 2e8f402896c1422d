import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pdf417 } from 'bwip-js/generic';

import { buildFamilyTicket } from '../../../../dev/fake-api/tickets';
import {
  buildFlatFare,
  buildPassenger,
  buildSettings,
  buildTicket,
} from '../../../../dev/fixtures/builders';
import { advanceTime, press, sendLiveMessage } from '../../../../dev/testing';
import { createTicketApi, getButton, openDetail, openPreview } from './steps';

jest.mock('bwip-js/generic', () => {
  const library = jest.requireActual('bwip-js/generic');
  return { ...library, pdf417: jest.fn(library.pdf417) };
});

const VOID_TICKET = buildTicket({
  passengers: [buildPassenger({ status: 'void' })],
});

async function showPreview(api = createTicketApi(buildFamilyTicket())) {
  const app = await openPreview(api);
  await screen.findByTestId('html-view');
  return app;
}

function getHtml(): string {
  return screen.getByTestId('html-view').props.children;
}

test('a deselected passenger is left out of Separate', async () => {
  await showPreview();

  await press('Kabir');

  expect(getHtml()).not.toContain('KABIR');
});

test('a deselected passenger is still in All in one', async () => {
  await showPreview();
  await press('Kabir');

  await press('All in one');

  expect(getHtml()).toContain('KABIR');
});

test('nothing can be shared while nobody is selected', async () => {
  await showPreview();

  await press('Asha');
  await press('Kabir');

  expect(getButton('Download PDF')).toBeDisabled();
  expect(getButton('Email')).toBeDisabled();
});

test('switching format and passengers encodes no barcode again', async () => {
  jest.mocked(pdf417).mockClear();
  await showPreview();

  for (const name of [
    'Kabir',
    'All in one',
    'Itinerary',
    'DGCA',
    'Download PDF',
  ]) {
    await press(name);
  }

  expect(pdf417).toHaveBeenCalledTimes(2);
});

test('DGCA notes that it shows hidden amounts', async () => {
  const settings = buildSettings({ toggles: { show_fare: false } });
  await showPreview(createTicketApi(undefined, { 'GET /settings': settings }));

  await press('DGCA');

  expect(screen.getByText(/even the amounts you hide/)).toBeOnTheScreen();
});

test('a fixed fee that is left off a foreign fare is noted', async () => {
  await showPreview(
    createTicketApi(buildTicket({ fare: buildFlatFare('45.125', 'KWD') }), {
      'GET /settings': buildSettings({ markup_value: '250.00' }),
    }),
  );

  expect(screen.getByText(/isn't added to this KWD fare/)).toBeOnTheScreen();
});

test('nothing is rendered until the logo has loaded', async () => {
  const api = createTicketApi(undefined, {
    'GET /settings': buildSettings({ logo_url: '/uploads/logo-1' }),
  });
  api.suspend('GET /uploads/{upload_id}');

  await openPreview(api);
  await advanceTime(1000);

  expect(screen.queryByTestId('html-view')).toBeNull();
  expect(getButton('Download PDF')).toBeDisabled();
});

test('cached prices are not rendered while newer ones are loading', async () => {
  const { api } = await openDetail();
  await screen.findByText('Delhi to Mumbai');
  api.suspend('GET /settings');
  await sendLiveMessage('settings');

  await press('Generate');
  await advanceTime(1000);

  expect(screen.queryByTestId('html-view')).toBeNull();
});

test('saved settings reach an open preview', async () => {
  const { api } = await showPreview(createTicketApi());
  api.respond('GET /settings', buildSettings({ markup_value: '250.00' }));

  await sendLiveMessage('settings');

  await waitFor(() => expect(getHtml()).toContain('₹5,160.00'));
});

test('Download PDF shares one file for each passenger', async () => {
  const { device } = await showPreview();

  await press('Download PDF');

  const files = device.sharing.sharePdfs.mock.calls[0]?.[0];
  expect(files?.map(file => file.name)).toEqual([
    'AB12CD-RAO-ASHA.pdf',
    'AB12CD-RAO-KABIR.pdf',
  ]);
});

test('the files are deleted when the share sheet fails', async () => {
  const { device } = await showPreview();
  device.sharing.sharePdfs.mockRejectedValue(new Error('no activity'));

  await press('Download PDF');

  await screen.findByText("The share sheet didn't open. Try again.");
  expect(device.state.files.size).toBe(0);
});

test('the first file is deleted when the second cannot be created', async () => {
  const { device } = await showPreview();
  device.pdfCreator.createPdf
    .mockResolvedValueOnce(device.createFile('first.pdf'))
    .mockRejectedValueOnce(new Error('conversion failed'));

  await press('Download PDF');

  await screen.findByText("The PDF couldn't be created. Try again.");
  expect(device.state.files.size).toBe(0);
});

test('a live update that voids the ticket ends sharing', async () => {
  const { api } = await showPreview(createTicketApi());
  api.respond('GET /tickets/{ticket_id}', VOID_TICKET);

  await sendLiveMessage('tickets');

  await screen.findByText('Back to the booking');
  expect(getButton('Download PDF')).toBeDisabled();
  expect(getButton('Email')).toBeDisabled();
});

test('a ticket that is voided while its PDF is printed is not shared', async () => {
  const { api, device } = await showPreview(createTicketApi());
  api.respond('GET /tickets/{ticket_id}', VOID_TICKET);

  await press('Download PDF');

  await screen.findByText(/nothing was shared/);
  expect(device.sharing.sharePdfs).not.toHaveBeenCalled();
});

test('a fare that was hidden without a live update is not shared', async () => {
  const { api, device } = await showPreview(createTicketApi());
  api.respond(
    'GET /settings',
    buildSettings({ toggles: { show_fare: false } }),
  );

  await press('Download PDF');

  await screen.findByText(/nothing was shared/);
  expect(device.sharing.sharePdfs).not.toHaveBeenCalled();
});

test('a refused download leaves the current price in the preview', async () => {
  const { api } = await showPreview(createTicketApi());
  api.respond('GET /settings', buildSettings({ markup_value: '250.00' }));

  await press('Download PDF');

  await waitFor(() => expect(getHtml()).toContain('₹5,160.00'));
});

test('two quick presses of Download PDF open one share sheet', async () => {
  const { device } = await showPreview();
  const button = getButton('Download PDF');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);

  expect(device.sharing.sharePdfs).toHaveBeenCalledTimes(1);
});
