import { screen } from '@testing-library/react-native';

import { fillField, press } from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

test.each([
  ['Email', 'desk@shri', /Enter an address like/],
  ['Website', 'shri travels', /Enter a web address/],
  ['Agency name', 'a'.repeat(201), /Use 200 characters or fewer/],
  ['Terms and conditions', 'a'.repeat(1001), /Use 1000 characters or fewer/],
])('an invalid %s blocks the save', async (label, text, message) => {
  const { api } = await renderControlPanel('Branding');

  await fillField(label, text);
  await press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.getRequests('PUT /settings')).toEqual([]);
});

test('terms of 1,000 characters are saved', async () => {
  const { store } = await renderControlPanel('Branding');

  await fillField('Terms and conditions', 'a'.repeat(1000));
  await press('Save');

  expect(store.getSettings().texts.terms_text).toHaveLength(1000);
});

test.each(['Save', 'Preview'])(
  '%s opens the section that has an error',
  async action => {
    await renderControlPanel('Fees');
    await fillField('Fee per ticket', '-5');
    await press('Display');

    await press(action);

    expect(screen.getByText(/Enter an amount in INR/)).toBeOnTheScreen();
  },
);

test('a corrected field loses its error', async () => {
  await renderControlPanel('Branding');
  await fillField('Website', 'shri travels');
  await press('Save');

  await fillField('Website', 'https://shri.example/help');

  expect(screen.queryByText(/Enter a web address/)).toBeNull();
});

test.each([
  ['1,250', '1250.00'],
  ['1250.5', '1250.50'],
  ['₹ 250', '250.00'],
  ['', '0.00'],
])('the fee "%s" is saved as %s', async (text, expected) => {
  const { store } = await renderControlPanel('Fees', {
    settings: { markup_value: '99.00' },
  });

  await fillField('Fee per ticket', text);
  await press('Save');

  expect(store.getSettings().markup_value).toBe(expected);
});

test('a fixed fee above 100 is refused as a percentage at once', async () => {
  await renderControlPanel('Fees', { settings: { markup_value: '250.00' } });

  await press('Percentage');

  expect(screen.getByText('The most you can add is 100%.')).toBeOnTheScreen();
});

test('the worked example adds the typed percentage', async () => {
  await renderControlPanel('Fees');

  await press('Percentage');
  await fillField('Percent of the total', '10');

  expect(screen.getByText('₹5,500.00')).toBeOnTheScreen();
});

test('the worked example shows the typed codes', async () => {
  await renderControlPanel('Fees');

  await press('Fee codes');
  await fillField('Prefix', 'SF');
  await fillField('Suffix', 'DEL');

  expect(screen.getByText('SF Service fee DEL')).toBeOnTheScreen();
});
