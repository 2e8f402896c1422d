import { i18n } from '../i18n';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_TEXT_LENGTH = 200;

const EMAIL_PATTERN = /^[^\s@,;<>]+@([^\s@,;<>.]+\.)+[^\s@,;<>.]{2,}$/;

export function validateEmail(text: string): true | string {
  if (text.trim() === '') {
    return i18n.t('common.emailRequired');
  }
  return EMAIL_PATTERN.test(text.trim()) || i18n.t('common.emailInvalid');
}

export function validateOptionalEmail(text: string): true | string {
  return text.trim() === '' || validateEmail(text);
}

export function validateNewPassword(text: string): true | string {
  const minLength = MIN_PASSWORD_LENGTH;
  return (
    [...text].length >= minLength ||
    i18n.t('common.passwordTooShort', { minLength })
  );
}

/** Unlike react-hook-form's `required`, the returned rule also refuses whitespace. */
export function requireText(message: string): (text: string) => true | string {
  return text => text.trim() !== '' || message;
}

/** Replaces the pasted tabs, line breaks and control characters that the server refuses in a line. */
export function normalizeLine(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();
}

export function normalizeParagraph(text: string): string {
  const lines = text.split(/\r\n?|[\n\u2028\u2029]/);
  return lines.map(normalizeLine).join('\n').trim();
}
