import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  press,
  sendLiveMessage,
} from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';
import type { AgencySettingsUpdate } from '../../../services/api/types';

const CONFLICT_TITLE = 'These settings have changed';
const RESPONSE_DELAY_MS = 1000;

/** The form has an unsaved tour code when another administrator saves a different one. */
async function renderStaleForm() {
  const app = await renderControlPanel('Fees');
  await fillField('Default tour code', 'MINE');
  app.store.saveAsOtherAdmin({ tour_code: 'THEIRS' });
  await sendLiveMessage('settings');
  return app;
}

/** The tour code FIRST is stored, and the response has not arrived yet. */
async function renderPendingSave() {
  const app = await renderControlPanel('Fees');
  app.api.respond('PUT /settings', ({ body }) => {
    const settings = app.store.save(body as AgencySettingsUpdate);
    return new Promise(resolve =>
      setTimeout(resolve, RESPONSE_DELAY_MS, settings),
    );
  });
  await fillField('Default tour code', 'FIRST');
  await press('Save');
  await sendLiveMessage('settings');
  return app;
}

function getTourCodeField() {
  return screen.getByLabelText('Default tour code');
}

describe('a live update', () => {
  test('refreshes a form without changes', async () => {
    const { store } = await renderControlPanel('Fees');

    store.saveAsOtherAdmin({ tour_code: 'THEIRS' });
    await sendLiveMessage('settings');

    expect(getTourCodeField()).toHaveDisplayValue('THEIRS');
  });

  test('advances the base version of a form without changes', async () => {
    const { store } = await renderControlPanel('Fees');
    store.saveAsOtherAdmin({ tour_code: 'THEIRS' });
    await sendLiveMessage('settings');

    await fillField('Default tour code', 'MINE');
    await press('Save');

    expect(store.getSettings().tour_code).toBe('MINE');
  });

  test('leaves a form with changes alone', async () => {
    await renderStaleForm();

    expect(getTourCodeField()).toHaveDisplayValue('MINE');
  });

  test('does not advance the base version of a form with changes', async () => {
    const { store } = await renderStaleForm();

    await press('Save');

    expect(store.getSettings().tour_code).toBe('THEIRS');
  });
});

describe('the conflict warning', () => {
  test('says who saved and when', async () => {
    await renderStaleForm();

    await press('Save');

    expect(
      screen.getByText(/^Rohan Desai saved today, 9:12 am/),
    ).toBeOnTheScreen();
  });

  test('"Load their changes" replaces the form', async () => {
    await renderStaleForm();
    await press('Save');

    await press('Load their changes');

    expect(getTourCodeField()).toHaveDisplayValue('THEIRS');
  });

  test('"Save mine anyway" replaces their version', async () => {
    const { store } = await renderStaleForm();
    await press('Save');

    await press('Save mine anyway');

    expect(store.getSettings().tour_code).toBe('MINE');
    expect(screen.queryByText(CONFLICT_TITLE)).toBeNull();
  });

  test('"Save mine anyway" does not replace a version saved after the warning', async () => {
    const { store } = await renderStaleForm();
    await press('Save');
    store.saveAsOtherAdmin({ tour_code: 'LATER' });
    await sendLiveMessage('settings');

    await press('Save mine anyway');

    expect(store.getSettings().tour_code).toBe('LATER');
  });

  test('returns on the next save after "Keep editing"', async () => {
    await renderStaleForm();
    await press('Save');
    await press('Keep editing');

    await press('Save');

    expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });
});

describe('while a save is in flight', () => {
  test.each(['SECOND', ''])(
    'the edit "%s" remains an unsaved change',
    async text => {
      await renderPendingSave();

      await fillField('Default tour code', text);
      await advanceTime(RESPONSE_DELAY_MS);

      expect(getTourCodeField()).toHaveDisplayValue(text);
      expect(screen.getByText('1 unsaved change')).toBeOnTheScreen();
    },
  );

  test('an edit is saved next without a conflict', async () => {
    const { store } = await renderPendingSave();
    await fillField('Default tour code', 'SECOND');
    await advanceTime(RESPONSE_DELAY_MS);

    await press('Save');

    expect(store.getSettings().tour_code).toBe('SECOND');
  });

  test('a second press sends nothing', async () => {
    const { api } = await renderPendingSave();

    await press('Save');

    expect(api.getRequests('PUT /settings')).toHaveLength(1);
  });
});
