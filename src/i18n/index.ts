import { createInstance } from 'i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React escapes what screens show, and src/documents escapes what it prints.
  interpolation: { escapeValue: false },
});
