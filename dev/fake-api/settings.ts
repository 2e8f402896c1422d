import type {
  AgencySettings,
  AgencySettingsUpdate,
} from '../../src/services/api/types';
import { buildSettings } from '../fixtures/builders';
import { Refusal, type Responders } from './routes';

type SettingsOverrides = Parameters<typeof buildSettings>[0];

/** Versioned settings that refuse a stale `updated_at`, as the server does. */
export function createSettingsStore(overrides: SettingsOverrides = {}) {
  let version = 0;
  let settings = buildSettings(overrides);

  function store(values: AgencySettings, name: string): void {
    version += 1;
    settings = {
      ...values,
      updated_at: `2027-01-10T03:42:00.${version}Z`,
      updated_at_local: '2027-01-10T09:12',
      updated_by_name: name,
    };
  }

  function save(update: AgencySettingsUpdate): AgencySettings {
    if (update.updated_at !== settings.updated_at) {
      throw new Refusal(409, 'stale_settings');
    }
    const markup_value = Number(update.markup_value).toFixed(2);
    store({ ...settings, ...update, markup_value }, 'Priya Nair');
    return settings;
  }

  const responders: Responders = {
    'GET /settings': () => settings,
    'PUT /settings': ({ body }) => save(body as AgencySettingsUpdate),
  };

  return {
    responders,
    save,
    getSettings: () => settings,
    saveAsOtherAdmin: (changes: SettingsOverrides) =>
      store(buildSettings(changes), 'Rohan Desai'),
  };
}
