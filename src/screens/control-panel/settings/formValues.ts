import type { SettingsValues, Texts } from '../../../services/api/types';
import { normalizeLine, normalizeParagraph } from '../../../utils/fieldRules';
import { parseMarkup } from '../../../utils/markupRules';

/** The settings as typed: `markup_value` is any text, and is empty for no fee. */
export type FormValues = SettingsValues;

/** Leaves out `updated_at` and the other properties of a saved version. */
export function convertToFormValues(settings: SettingsValues): FormValues {
  return {
    toggles: settings.toggles,
    texts: settings.texts,
    class_display: settings.class_display,
    markup_type: settings.markup_type,
    markup_value: formatEditableMarkup(settings),
    tour_code: settings.tour_code,
    brand_color: settings.brand_color,
    logo_url: settings.logo_url,
    header_banner_url: settings.header_banner_url,
    footer_banner_url: settings.footer_banner_url,
  };
}

function formatEditableMarkup(settings: SettingsValues): string {
  const value = Number(settings.markup_value);
  if (value === 0) {
    return '';
  }
  return settings.markup_type === 'fixed' && !Number.isInteger(value)
    ? value.toFixed(2)
    : String(value);
}

function normalizeTexts(texts: Texts): Texts {
  const lines = Object.entries(texts).map(([name, text]) => [
    name,
    normalizeLine(text),
  ]);
  return {
    ...Object.fromEntries(lines),
    terms_text: normalizeParagraph(texts.terms_text),
  };
}

/** `values` must be valid. `currency` is the agency's. */
export function convertToSettings(
  values: FormValues,
  currency: string,
): SettingsValues {
  const unit = { type: values.markup_type, currency };
  return {
    ...values,
    texts: normalizeTexts(values.texts),
    markup_value: parseMarkup(values.markup_value, unit) ?? '0',
    tour_code: normalizeLine(values.tour_code),
  };
}

/** Counts the `true` leaves of react-hook-form's `dirtyFields`. */
export function countDirtyFields(dirtyFields: object): number {
  return Object.values(dirtyFields)
    .flatMap(entry =>
      typeof entry === 'object' ? Object.values(entry) : entry,
    )
    .filter(Boolean).length;
}
