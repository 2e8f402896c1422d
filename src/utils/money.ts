import Big from 'big.js';

const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set(
  'BHD IQD JOD KWD LYD OMR TND'.split(' '),
);

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

const RUPEE_NOTATION = /^(₹|rs\.?|inr)|\/-$/gi;
// A comma is accepted only between thousands or lakhs, so "12,5" is not read as 125.
const TYPED_NUMBER = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})?(\.\d*)?$/;

function getCurrencyDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

/** Counts the significant decimals of `amount`: 1 for "12.50". */
export function countDecimals(amount: Big.BigSource): number {
  const [, fraction = ''] = new Big(amount).toFixed().split('.');
  return fraction.length;
}

/** Formats `amount` as "1,23,456.00". It never rounds, so printed lines add up. */
export function formatAmount(amount: Big.BigSource, currency: string): string {
  const decimalCount = Math.max(
    getCurrencyDecimalCount(currency),
    countDecimals(amount),
  );
  const [integer = '', fraction] = new Big(amount)
    .toFixed(decimalCount)
    .split('.');
  const boundary = currency === 'INR' ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;
  const groupedInteger = integer.replace(boundary, ',');
  return fraction ? `${groupedInteger}.${fraction}` : groupedInteger;
}

/** Returns "₹" for INR and the ISO code for any other currency. */
export function getCurrencySymbol(currency: string): string {
  return currency === 'INR' ? '₹' : currency;
}

/** Formats `amount` as "₹1,23,456.00" or "KWD 45.125". */
export function formatMoney(amount: Big.BigSource, currency: string): string {
  const value = new Big(amount);
  const sign = value.lt(0) ? '-' : '';
  const separator = currency === 'INR' ? '' : ' ';
  return `${sign}${getCurrencySymbol(currency)}${separator}${formatAmount(value.abs(), currency)}`;
}

function parseTypedNumber(text: string): string | null {
  const digits = text.trim();
  if (!/\d/.test(digits) || !TYPED_NUMBER.test(digits)) {
    return null;
  }
  return new Big(digits.replace(/,/g, '')).toFixed();
}

/** Parses "1,250", "₹ 250" or "Rs. 250/-" to a decimal string; null unless `text` is an amount from 0. */
export function parseTypedAmount(text: string): string | null {
  return parseTypedNumber(text.trim().replace(RUPEE_NOTATION, ''));
}

/** Parses "2.5" or "2.5 %" to a decimal string; null unless `text` is a percentage from 0. */
export function parseTypedPercent(text: string): string | null {
  return parseTypedNumber(text.trim().replace(/%$/, ''));
}
