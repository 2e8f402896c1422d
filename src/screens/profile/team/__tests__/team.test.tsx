import { screen } from '@testing-library/react-native';

import {
  buildTeamMember,
  fillField,
  press,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../../../dev/testing';

const UPDATE_ROUTE = 'PUT /users/{user_id}';

async function openTeam(member = buildTeamMember()) {
  const app = await renderApp({
    responders: {
      'GET /users': [member],
      'GET /sub-agencies': [],
      'POST /users': member,
      [UPDATE_ROUTE]: member,
    },
  });
  await press('Profile');
  await press(/Team/);
  return app;
}

async function openMember(member = buildTeamMember()) {
  const app = await openTeam(member);
  await press(/Arjun Mehta/);
  return app;
}

async function fillInvitation() {
  const app = await openTeam();
  await press('Invite someone');
  await fillField('Name', ' Meera Joshi ');
  await fillField('Email', ' meera@sahyadri.example ');
  return app;
}

test.each([
  ['Not joined yet', { invitation_status: 'pending' }],
  ['Invitation expired', { invitation_status: 'expired' }],
  ['Email not sent', { invitation_status: 'undelivered' }],
  ['Deactivated', { invitation_status: 'expired', active: false }],
] as const)('a row shows the status "%s"', async (label, overrides) => {
  await openTeam(buildTeamMember(overrides));

  expect(
    await screen.findByRole('button', { name: /Arjun Mehta/ }),
  ).toHaveTextContent(label, { exact: false });
});

test("an invitation defaults to an agent with every PCC and the inviter's default", async () => {
  const { api } = await fillInvitation();

  await press('Send invitation');

  expect(api.getRequests('POST /users')[0]?.body).toEqual({
    email: 'meera@sahyadri.example',
    display_name: 'Meera Joshi',
    role: 'agent',
    sub_agency_id: null,
    default_pcc: 'DEL1A2B',
    pcc_codes: null,
  });
});

test('limited access needs at least one PCC', async () => {
  const { api } = await fillInvitation();

  await press('All PCCs');
  await press('Send invitation');

  expect(screen.getByText('Choose at least one PCC.')).toBeOnTheScreen();
  expect(api.getRequests('POST /users')).toEqual([]);
});

test('an address in use is explained at its field', async () => {
  const { api } = await fillInvitation();
  api.refuse('POST /users', 409, 'duplicate_email');

  await press('Send invitation');

  expect(screen.getByLabelText('Email')).toHaveProp(
    'accessibilityHint',
    'Someone already uses this email address.',
  );
});

test('an invitation survives a loss of connection', async () => {
  const { device } = await fillInvitation();

  await setOnline(device, false);
  await setOnline(device, true);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Meera Joshi ');
});

test('the list shows a saved change', async () => {
  const { api } = await openMember();
  await press('Administrator');
  api.respond('GET /users', [buildTeamMember({ role: 'admin' })]);

  await press('Save');

  expect(
    await screen.findByRole('button', { name: /Arjun Mehta/ }),
  ).toHaveTextContent(/Administrator/);
});

test('saving does not reactivate a deactivated member', async () => {
  const { api } = await openMember(buildTeamMember({ active: false }));

  await fillField('Name', 'Arjun K Mehta');
  await press('Save');

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
    active: false,
  });
});

test('saving keeps the PCC limit that another administrator has set meanwhile', async () => {
  const { api } = await openMember();
  await fillField('Name', 'Arjun K Mehta');
  api.respond('GET /users', [buildTeamMember({ pcc_codes: ['DEL1A2B'] })]);
  await sendLiveMessage('account');

  await press('Save');

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
    display_name: 'Arjun K Mehta',
    pcc_codes: ['DEL1A2B'],
  });
});

test.each([
  { savedCodes: ['BOM3C4D', 'DEL1A2B'], expectedCodes: ['BOM3C4D'] },
  { savedCodes: ['BOM3C4D'], expectedCodes: ['DEL1A2B', 'BOM3C4D'] },
])(
  'the unsaved choice $expectedCodes survives a rename by another administrator',
  async ({ savedCodes, expectedCodes }) => {
    const member = buildTeamMember({ pcc_codes: savedCodes });
    const { api } = await openMember(member);
    await press(/DEL1A2B/, 'checkbox');
    api.respond('GET /users', [{ ...member, display_name: 'Arjun K Mehta' }]);
    await sendLiveMessage('account');

    await press('Back');
    await press('Keep editing');
    await press('Save');

    expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
      display_name: 'Arjun K Mehta',
      pcc_codes: expectedCodes,
    });
  },
);

test("deactivating does not save the form's changes", async () => {
  const { api } = await openMember();
  await press('Administrator');

  await press('Deactivate account');
  await press('Deactivate');

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
    role: 'agent',
    active: false,
  });
});

test('deactivating the last administrator is refused in the dialog', async () => {
  const { api } = await openMember(buildTeamMember({ role: 'admin' }));
  api.refuse(UPDATE_ROUTE, 409, 'last_administrator');

  await press('Deactivate account');
  await press('Deactivate');

  expect(
    await screen.findByText(/Your agency needs an administrator/),
  ).toBeOnTheScreen();
});
