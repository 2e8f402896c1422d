import { i18n } from '../i18n';
import type { SettingsValues } from '../services/api/types';
import {
  countDecimals,
  formatMoney,
  parseTypedAmount,
  parseTypedPercent,
} from './money';

const MAX_MARKUP_AMOUNT = 1_000_000;
const MAX_MARKUP_PERCENT = 100;
const MAX_MARKUP_DECIMAL_COUNT = 2;

export interface MarkupUnit {
  type: SettingsValues['markup_type'];
  /** The currency of a fixed markup. */
  currency: string;
}

/** Parses a typed service fee to a decimal string; null unless `text` is a number from 0 in `unit`. */
export function parseMarkup(text: string, unit: MarkupUnit): string | null {
  if (unit.type === 'percent') {
    return parseTypedPercent(text);
  }
  const amountText = text.toUpperCase().replace(unit.currency, '');
  // "₹ 250" must not be saved as 250 of another currency.
  const isInOtherCurrency =
    unit.currency !== 'INR' && /[₹A-Z]/.test(amountText);
  return isInOtherCurrency ? null : parseTypedAmount(amountText);
}

/** Formats a markup `value` as "2.5%" or "₹250.00". */
export function formatMarkup(value: string, unit: MarkupUnit): string {
  return unit.type === 'percent'
    ? `${Number(value)}%`
    : formatMoney(value, unit.currency);
}

export function getMaxMarkup(unit: MarkupUnit): number {
  return unit.type === 'percent' ? MAX_MARKUP_PERCENT : MAX_MARKUP_AMOUNT;
}

/** Accepts empty `text`, whose meaning the form decides. */
export function validateMarkup(text: string, unit: MarkupUnit): true | string {
  if (text.trim() === '') {
    return true;
  }
  const value = parseMarkup(text, unit);
  if (value === null) {
    return i18n.t(`markup.invalid.${unit.type}`, { currency: unit.currency });
  }
  if (countDecimals(value) > MAX_MARKUP_DECIMAL_COUNT) {
    return i18n.t('markup.tooManyDecimals');
  }
  const maximum = getMaxMarkup(unit);
  return (
    Number(value) <= maximum ||
    i18n.t('markup.tooLarge', { maximum: formatMarkup(String(maximum), unit) })
  );
}
