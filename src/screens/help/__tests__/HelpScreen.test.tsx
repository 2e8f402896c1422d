import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createFakeApi,
  FAQ_ENTRIES,
  fillField,
  press,
  renderApp,
  setOnline,
} from '../../../../dev/testing';

const QUESTION = 'How do I find a booking?';
const ANSWER = 'Search by PNR, ticket number or name.';

async function openHelp(api = createFakeApi()) {
  const app = await renderApp({ api });
  await press('Help');
  return app;
}

test('pressing a question shows its answer', async () => {
  await openHelp();

  await press(QUESTION);

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('opening a second question closes the first', async () => {
  await openHelp();
  await press(QUESTION);

  await press("What's stored on my phone?");

  expect(screen.queryByText(ANSWER)).toBeNull();
});

test('a topic chip hides the other topics', async () => {
  await openHelp();
  await screen.findByText(QUESTION);

  await press('Security');

  expect(screen.getByText("What's stored on my phone?")).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('a search without a match offers to show all questions', async () => {
  await openHelp();
  await fillField('Search questions', 'visa');

  await press('Show all questions');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('Retry loads the questions after a failure', async () => {
  const api = createFakeApi();
  api.refuse('GET /faq', 500, 'internal_error');
  await openHelp(api);
  await screen.findByText("The questions didn't load");
  api.respond('GET /faq', FAQ_ENTRIES);

  await press('Retry');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('the questions fetched after sign-in are available offline', async () => {
  const { device } = await renderApp();
  await screen.findByRole('button', { name: 'Help' });

  await setOnline(device, false);
  await press('Help');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('offline without the questions says that they need a connection', async () => {
  const api = createFakeApi();
  api.suspend('GET /faq');
  const { device } = await openHelp(api);

  await setOnline(device, false);

  expect(screen.getByText('The questions need a connection')).toBeOnTheScreen();
});

test('Contact support opens the mail composer', async () => {
  const openUrl = jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await openHelp();

  await press(/Contact support/);

  expect(openUrl).toHaveBeenLastCalledWith(
    'mailto:support@farefold.example?subject=Farefold%20support%3A%20Sahyadri%20Journeys',
  );
});

test('without a mail app, the support address can be shared', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no activity found'));
  const { device } = await openHelp();

  await press(/Contact support/);
  await press('Copy or share the address');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    'support@farefold.example',
  );
});

test('a share sheet that fails to open says so', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no activity found'));
  const { device } = await openHelp();
  jest
    .mocked(device.sharing.shareText)
    .mockRejectedValueOnce(new Error('no activity found'));

  await press(/Contact support/);
  await press('Copy or share the address');

  expect(
    await screen.findByText("The share sheet didn't open. Try again."),
  ).toBeOnTheScreen();
});
