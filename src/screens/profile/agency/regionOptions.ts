import type { SelectOption } from '../../../components';
import { i18n } from '../../../i18n';

/** Starts with `savedValue` when `labelsByValue` lacks it, so that it can be kept. */
function buildOptions(
  labelsByValue: Record<string, string>,
  savedValue: string,
): SelectOption<string>[] {
  const options = Object.entries(labelsByValue).map(([value, label]) => ({
    value,
    label,
    description: value,
  }));
  return savedValue in labelsByValue
    ? options
    : [{ value: savedValue, label: savedValue }, ...options];
}

export function listCurrencyOptions(
  savedCurrency: string,
): SelectOption<string>[] {
  return buildOptions(
    i18n.t('agency.currencies', { returnObjects: true }),
    savedCurrency,
  );
}

export function listTimeZoneOptions(
  savedTimeZone: string,
): SelectOption<string>[] {
  return buildOptions(
    i18n.t('agency.timeZones', { returnObjects: true }),
    savedTimeZone,
  );
}
