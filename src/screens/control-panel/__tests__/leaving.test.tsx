import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { fillField, press } from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

async function leaveWithChange(tourCode = 'WINTER') {
  const app = await renderControlPanel('Fees');
  await fillField('Default tour code', tourCode);
  await press('Help');
  return app;
}

function queryHelpHeading() {
  return screen.queryByRole('heading', { name: /^Help/ });
}

afterEach(() => jest.restoreAllMocks());

test('another tab opens at once without changes', async () => {
  await renderControlPanel('Fees');

  await press('Help');

  expect(queryHelpHeading()).toBeOnTheScreen();
});

test('"Keep editing" stays in the form', async () => {
  await leaveWithChange();

  await press('Keep editing');

  expect(screen.getByLabelText('Default tour code')).toHaveDisplayValue(
    'WINTER',
  );
});

test('"Save and leave" saves, then opens the tab', async () => {
  const { store } = await leaveWithChange();

  await press('Save and leave');

  expect(store.getSettings().tour_code).toBe('WINTER');
  expect(queryHelpHeading()).toBeOnTheScreen();
});

test('"Save and leave" stays when the form is invalid', async () => {
  await leaveWithChange('A'.repeat(201));

  await press('Save and leave');

  expect(screen.getByText(/200 characters or fewer/)).toBeOnTheScreen();
});

test('"Discard and leave" opens the tab, and restores the form', async () => {
  await leaveWithChange();

  await press('Discard and leave');

  expect(queryHelpHeading()).toBeOnTheScreen();
  await press('Control Panel');
  expect(screen.getByLabelText('Default tour code')).toHaveDisplayValue('');
});

test("Android's back button asks first", async () => {
  await renderControlPanel('Fees');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await fillField('Default tour code', 'WINTER');

  await act(async () =>
    addEventListener.mock.lastCall?.[1]({
      type: 'hardwareBackPress',
      timeStamp: 0,
    }),
  );

  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
});
