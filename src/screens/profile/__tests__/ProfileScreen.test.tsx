import { screen } from '@testing-library/react-native';

import { buildMe, press, renderApp, setOnline } from '../../../../dev/testing';

async function openProfile(me = buildMe()) {
  const app = await renderApp({ responders: { 'GET /me': me } });
  await press('Profile');
  return app;
}

test('an administrator sees their name, email, role and agency', async () => {
  await openProfile();

  for (const text of [
    'Priya Nair',
    'priya@sahyadri.example',
    'Administrator',
    'Sahyadri Journeys',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a sub-agent sees their sub-agency', async () => {
  await openProfile(
    buildMe({
      user: { role: 'agent', sub_agency_id: 'lotus' },
      sub_agency: {
        id: 'lotus',
        name: 'Lotus Trails',
        address1: '',
        address2: '',
        phone: '',
        email: '',
        logo_url: null,
      },
    }),
  );

  expect(screen.getByText('Sub-agent')).toBeOnTheScreen();
  expect(screen.getByText('Lotus Trails')).toBeOnTheScreen();
});

test('an agent can only change their password and sign out', async () => {
  await openProfile(buildMe({ user: { role: 'agent' } }));

  expect(screen.getByText('BOM3C4D')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', {
      name: /PCC|BOM3C4D|Team|Ticket import|Agency details/,
    }),
  ).toEqual([]);
});

test('offline, every action but Sign out is disabled', async () => {
  const { device } = await openProfile();

  await setOnline(device, false);

  for (const name of [
    'Add a PCC',
    /BOM3C4D/,
    /Team/,
    /Ticket import/,
    /Agency details/,
    /Change password/,
  ]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(screen.getByRole('button', { name: /Sign out/ })).toBeEnabled();
});

test('Cancel in the sign-out dialog keeps the token', async () => {
  const { device } = await openProfile();

  await press(/Sign out/);
  await press('Cancel');

  expect(device.tokenStorage.clearToken).not.toHaveBeenCalled();
});
