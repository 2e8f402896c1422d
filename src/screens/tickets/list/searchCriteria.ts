import type { SearchCriteria, SearchMode } from '../../../services/api/tickets';

const MIN_NAME_LETTER_COUNT = 3;

// Text copied from a chat or a PDF can hold zero-width characters and direction marks.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const SEPARATORS = /[\s\u2010-\u2015-]/g;

/** Returns what the server is asked for; null when `text` is not valid in `mode`. */
export function parseSearchCriteria(
  text: string,
  mode: SearchMode,
): SearchCriteria | null {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '');
  if (mode === 'name') {
    const letterCount = visibleText.match(/\p{L}/gu)?.length ?? 0;
    const value = visibleText.trim().replace(/\s+/g, ' ');
    return letterCount >= MIN_NAME_LETTER_COUNT ? { mode, value } : null;
  }
  const code = visibleText.replace(SEPARATORS, '');
  const pattern = mode === 'pnr' ? /^[A-Za-z0-9]{6}$/ : /^\d{13}$/;
  return pattern.test(code) ? { mode, value: code.toUpperCase() } : null;
}
