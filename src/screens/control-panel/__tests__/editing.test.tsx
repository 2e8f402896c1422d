import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { buildSettings } from '../../../../dev/fixtures/builders';
import {
  buildMe,
  createFakeApi,
  fillField,
  press,
  renderApp,
  setOnline,
} from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

const TOGGLES = [
  ['Display', 'Fare', 'show_fare'],
  ['Display', 'Taxes', 'show_tax'],
  ['Display', 'GST', 'show_gst'],
  ['Display', 'OB fees', 'show_ob_fees'],
  ['Display', 'Baggage', 'show_baggage'],
  ['Display', 'Seats', 'show_seats'],
  ['Display', 'Meals', 'show_meals'],
  ['Display', 'CO₂ emissions', 'show_co2'],
  ['Display', 'Fare rules', 'show_fare_rules'],
  ['Display', 'Endorsements', 'show_endorsement'],
  ['Display', 'Barcode', 'show_barcode'],
  ['Display', 'Passenger email', 'show_passenger_contact'],
  ['Branding', 'Logo', 'show_logo'],
  ['Branding', 'Header banner', 'show_header_banner'],
  ['Branding', 'Footer banner', 'show_footer_banner'],
  ['Fees', 'Fee codes', 'show_markup_codes'],
  ['Fees', 'Print tour code', 'show_tour_code'],
] as const;

test('an agent has no Control Panel tab', async () => {
  await renderApp({
    responders: { 'GET /me': buildMe({ user: { role: 'agent' } }) },
  });

  expect(await screen.findByLabelText('Help')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Control Panel')).toBeNull();
});

test('Retry loads the settings after a failure', async () => {
  const api = createFakeApi();
  api.fail('GET /settings', 'timeout');
  await renderApp({ api });
  await press('Control Panel');
  await screen.findByText("Your settings didn't load");
  api.respond('GET /settings', buildSettings());

  await press('Retry');

  expect(await screen.findByRole('switch', { name: 'Fare' })).toBeChecked();
});

test.each(TOGGLES)(
  '%s: the switch %s saves %s',
  async (section, label, key) => {
    const { store } = await renderControlPanel(section);
    const { toggles } = store.getSettings();

    await press(label, 'switch');
    await press('Save');

    expect(store.getSettings().toggles).toEqual({
      ...toggles,
      [key]: !toggles[key],
    });
  },
);

test('each of the 14 text fields saves its own text', async () => {
  const { store } = await renderControlPanel('Branding');

  await fillField('Agency name', 'श्री ट्रैवल्स');
  await fillField('Address line 1', '4 Hill Road');
  await fillField('Address line 2', 'Bandra');
  await fillField('City and PIN code', 'Mumbai 400050');
  await fillField('Phone', '+91 22 5550 0100');
  await fillField('Email', 'desk@shri.example');
  await fillField('Website', 'shri.example');
  await fillField('Header message', 'Welcome');
  await fillField('Footer message', 'Safe travels');
  await fillField('Support note', 'Call any hour');
  await fillField('Terms and conditions', 'No refunds.\nNo changes.');
  await press('Fees');
  await fillField('Prefix', 'SF');
  await fillField('Suffix', 'BOM');
  await fillField('Name of the GST line', 'IGST');
  await press('Save');

  expect(store.getSettings().texts).toEqual({
    agency_name: 'श्री ट्रैवल्स',
    address1: '4 Hill Road',
    address2: 'Bandra',
    city: 'Mumbai 400050',
    phone: '+91 22 5550 0100',
    email: 'desk@shri.example',
    website: 'shri.example',
    header_text: 'Welcome',
    footer_text: 'Safe travels',
    support_note: 'Call any hour',
    terms_text: 'No refunds.\nNo changes.',
    markup_prefix: 'SF',
    markup_suffix: 'BOM',
    gst_label: 'IGST',
  });
});

test.each([
  ['Display', 'Cabin', { class_display: 'cabin' }],
  ['Branding', 'Plum', { brand_color: '#82205e' }],
  ['Fees', 'Percentage', { markup_type: 'percent' }],
] as const)('%s: the choice %s saves %j', async (section, label, expected) => {
  const { store } = await renderControlPanel(section);

  await press(label, 'radio');
  await press('Save');

  expect(store.getSettings()).toMatchObject(expected);
});

test('pasted tabs and surrounding spaces are not saved', async () => {
  const { store } = await renderControlPanel('Fees');

  await fillField('Default tour code', ' WINTER\t27\n');
  await press('Save');

  expect(store.getSettings().tour_code).toBe('WINTER 27');
});

test('the heading says when and by whom the settings were saved', async () => {
  await renderControlPanel('Display');

  await press('Fare', 'switch');
  await press('Save');

  expect(
    screen.getByText('Saved today, 9:12 am by Priya Nair'),
  ).toBeOnTheScreen();
});

test('the bar counts the changes of all sections', async () => {
  await renderControlPanel('Display');

  await press('Fare', 'switch');
  await press('Seats', 'switch');
  await press('Fees');
  await fillField('Fee per ticket', '250');

  expect(screen.getByText('3 unsaved changes')).toBeOnTheScreen();
});

test('the bar disappears when the only change is reverted', async () => {
  await renderControlPanel('Display');

  await press('Fare', 'switch');
  await press('Fare', 'switch');

  expect(screen.queryByText(/unsaved/)).toBeNull();
});

test('Discard restores the saved values after a confirmation', async () => {
  await renderControlPanel('Branding');
  await fillField('Agency name', 'Another name');

  await press('Discard');
  const dialog = within(screen.getByLabelText('Discard your changes?'));
  await fireEventAsync.press(dialog.getByRole('button', { name: 'Discard' }));

  expect(screen.getByLabelText('Agency name')).toHaveDisplayValue(
    'Sahyadri Journeys',
  );
});

test('a failed save keeps the changes', async () => {
  const { api } = await renderControlPanel('Branding');
  api.fail('PUT /settings', 'timeout');
  await fillField('Phone', '5550100');

  await press('Save');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('5550100');
});

test('the error of a failed save does not return with a later change', async () => {
  const { api } = await renderControlPanel('Display');
  api.fail('PUT /settings', 'timeout');
  await press('Fare', 'switch');
  await press('Save');
  await press('Fare', 'switch');

  await press('Seats', 'switch');

  expect(screen.queryByText(/took too long/)).toBeNull();
});

test('Save is disabled offline', async () => {
  const { device } = await renderControlPanel('Display');
  await press('Fare', 'switch');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('changes survive a visit to Help while offline', async () => {
  const { device, store } = await renderControlPanel('Branding');
  await fillField('Phone', '5550100');

  await setOnline(device, false);
  await press('Help');
  await setOnline(device, true);
  await press('Control Panel');
  await press('Save');

  expect(store.getSettings().texts.phone).toBe('5550100');
});
