import { i18n } from '../../i18n';

const PCC_CODE_PATTERN = /^[A-Z0-9]{3,9}$/;
const IATA_CODE_PATTERN = /^\d{7,8}$/;
/** State code, PAN, registration index, "Z" and check character. */
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;
const GSTIN_RADIX = 36;

/** Removes the spaces and hyphens with which identifiers are printed, and converts to upper case. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function validatePccCode(text: string): true | string {
  return (
    PCC_CODE_PATTERN.test(normalizeIdentifier(text)) ||
    i18n.t('profile.pccs.codeInvalid')
  );
}

export function validateOptionalIataCode(text: string): true | string {
  const iataCode = normalizeIdentifier(text);
  return (
    iataCode === '' ||
    IATA_CODE_PATTERN.test(iataCode) ||
    i18n.t('agency.iataCodeInvalid')
  );
}

/** Luhn mod 36, over all 15 characters. */
function hasValidChecksum(gstin: string): boolean {
  const checksum = [...gstin]
    .map(
      (character, index) =>
        parseInt(character, GSTIN_RADIX) * (1 + (index % 2)),
    )
    .map(product => Math.floor(product / GSTIN_RADIX) + (product % GSTIN_RADIX))
    .reduce((sum, digitSum) => sum + digitSum);
  return checksum % GSTIN_RADIX === 0;
}

export function validateOptionalGstin(text: string): true | string {
  const gstin = normalizeIdentifier(text);
  if (gstin === '') {
    return true;
  }
  if (!GSTIN_PATTERN.test(gstin)) {
    return i18n.t('agency.gstinInvalid');
  }
  return hasValidChecksum(gstin) || i18n.t('agency.gstinChecksumInvalid');
}
