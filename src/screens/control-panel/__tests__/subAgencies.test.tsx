import { screen } from '@testing-library/react-native';

import { buildSubAgency } from '../../../../dev/fixtures/builders';
import { fillField, press, setOnline } from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

const SUB_AGENCY = buildSubAgency({
  id: 'lotus',
  name: 'Lotus Trails',
  logo_url: null,
});

async function openForm(rowName: string | RegExp) {
  const app = await renderControlPanel('Sub-agencies', {
    responders: {
      'GET /sub-agencies': [SUB_AGENCY],
      'POST /sub-agencies': SUB_AGENCY,
      'PUT /sub-agencies/{sub_agency_id}': SUB_AGENCY,
      'DELETE /sub-agencies/{sub_agency_id}': null,
    },
  });
  await press(rowName);
  return app;
}

test('an empty list explains sub-agencies', async () => {
  await renderControlPanel('Sub-agencies', {
    responders: { 'GET /sub-agencies': [] },
  });

  expect(await screen.findByText('No sub-agencies yet')).toBeOnTheScreen();
});

test('a new sub-agency is sent without surrounding spaces', async () => {
  const { api } = await openForm('Add sub-agency');

  await fillField('Name', ' Coral Tours ');
  await fillField('Address line 1', '2 Beach Road');
  await fillField('Address line 2', 'Panaji');
  await fillField('Phone', '5550100');
  await fillField('Email', 'desk@coral.example ');
  await press('Save');

  expect(api.getRequests('POST /sub-agencies')[0]?.body).toEqual({
    name: 'Coral Tours',
    address1: '2 Beach Road',
    address2: 'Panaji',
    phone: '5550100',
    email: 'desk@coral.example',
    logo_url: null,
  });
});

test('a sub-agency needs a name', async () => {
  await openForm('Add sub-agency');

  await press('Save');

  expect(screen.getByText("Enter the sub-agency's name.")).toBeOnTheScreen();
});

test('the list shows an edit after the save', async () => {
  const { api } = await openForm(/Lotus Trails/);
  api.respond('GET /sub-agencies', [{ ...SUB_AGENCY, name: 'Lotus Tours' }]);

  await fillField('Name', 'Lotus Tours');
  await press('Save');

  expect(await screen.findByText('Lotus Tours')).toBeOnTheScreen();
});

test('going back with changes asks first', async () => {
  await openForm(/Lotus Trails/);
  await fillField('Name', 'Lotus Tours');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the form keeps its input offline', async () => {
  const { device } = await openForm('Add sub-agency');
  await fillField('Name', 'Coral Tours');

  await setOnline(device, false);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coral Tours');
});

test('nothing is deleted before the confirmation', async () => {
  const { api } = await openForm(/Lotus Trails/);

  await press('Delete sub-agency');

  expect(api.getRequests('DELETE /sub-agencies/{sub_agency_id}')).toEqual([]);
});

test('a confirmed deletion returns to the list', async () => {
  const { api } = await openForm(/Lotus Trails/);
  api.respond('GET /sub-agencies', []);

  await press('Delete sub-agency');
  await press('Delete');

  expect(await screen.findByText('No sub-agencies yet')).toBeOnTheScreen();
});

test('the deletion of a sub-agency with users is refused with the reason', async () => {
  const { api } = await openForm(/Lotus Trails/);
  api.refuse('DELETE /sub-agencies/{sub_agency_id}', 409, 'sub_agency_in_use');

  await press('Delete sub-agency');
  await press('Delete');

  expect(screen.getByText(/It still has people in it/)).toBeOnTheScreen();
});
