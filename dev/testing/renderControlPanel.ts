import type { Responders } from '../fake-api';
import { createSettingsStore } from '../fake-api/settings';
import { press, renderApp } from './renderApp';

interface ControlPanelOptions {
  settings?: Parameters<typeof createSettingsStore>[0];
  responders?: Responders;
}

/** Renders the app, and opens `section` of the Control Panel. */
export async function renderControlPanel(
  section: 'Display' | 'Branding' | 'Fees' | 'Sub-agencies',
  { settings, responders }: ControlPanelOptions = {},
) {
  const store = createSettingsStore(settings);
  const app = await renderApp({
    responders: { ...store.responders, ...responders },
  });
  await press('Control Panel');
  await press(section, 'radio');
  return { ...app, store };
}
