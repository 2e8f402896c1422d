import { screen } from '@testing-library/react-native';

import {
  fillField,
  press,
  renderApp,
  setOnline,
} from '../../../../dev/testing';

async function writeFeedback(body: string) {
  const app = await renderApp({
    responders: {
      'POST /feedback': {
        id: 'feedback-1',
        category: 'idea',
        body,
        created_at: '2027-01-10T04:00:00Z',
      },
    },
  });
  await press('Help');
  await press(/Send feedback/);
  await fillField('Your message', body);
  return app;
}

test('the category and the text are sent', async () => {
  const { api } = await writeFeedback('Add Hindi.');

  await press('Idea');
  await press('Send');

  expect(api.getRequests('POST /feedback')[0]?.body).toEqual({
    category: 'idea',
    body: 'Add Hindi.',
  });
});

test('sending returns to Help without asking to discard', async () => {
  await writeFeedback('Add Hindi.');

  await press('Send');

  expect(
    await screen.findByText('Thank you. Your feedback was sent.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Still need help?')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a message of only spaces is refused', async () => {
  await writeFeedback('   ');

  await press('Send');

  expect(await screen.findByText('Write a message first.')).toBeOnTheScreen();
});

test('a message of 2,001 characters is refused and not cut off', async () => {
  await writeFeedback('a'.repeat(2001));

  await press('Send');

  expect(
    await screen.findByText('Use 2000 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
});

test('the message survives a loss of connection', async () => {
  const { device } = await writeFeedback('Add Hindi.');

  await setOnline(device, false);
  await setOnline(device, true);

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(
    'Add Hindi.',
  );
});

test('Keep editing stays on the form', async () => {
  await writeFeedback('Add Hindi.');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(
    'Add Hindi.',
  );
});

test('Discard leaves the form', async () => {
  await writeFeedback('Add Hindi.');

  await press('Back');
  await press('Discard');

  expect(await screen.findByText('Still need help?')).toBeOnTheScreen();
});
