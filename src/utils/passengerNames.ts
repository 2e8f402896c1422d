const TITLES = new Set(
  'MR MRS MS MISS MSTR MASTER MX DR PROF CAPT COL REV SMT SHRI CHD INF'.split(
    ' ',
  ),
);
// "First name unknown" and "last name unknown" fill the missing part of a single name.
const PLACEHOLDERS = new Set(['FNU', 'LNU']);
// Galileo joins the title to the given name: ASHAMRS. Short names end alike: AMR, SHAMS, ADAMS.
const JOINED_TITLE =
  /(?<=\w{2})(MRS|MSTR|MISS)$|(?<=\w{3})MR$|(?<=\w{4})(?<!WILLIA)MS$/;

export interface NameParts {
  surname: string;
  givenName: string;
}

function splitWords(text: string): string[] {
  return text
    .split(/[\s/]+/)
    .filter(word => word !== '' && !PLACEHOLDERS.has(word.toUpperCase()));
}

function isTitle(word: string): boolean {
  return TITLES.has(word.toUpperCase().replace(/\.$/, ''));
}

function convertToTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/(^|[\s'’.-])[^\s'’.-]/g, match => match.toUpperCase());
}

/** Splits "RAO/ASHA MS" into "RAO" and "ASHA". A name without a slash is all given name. */
export function parseTicketedName(ticketedName: string): NameParts {
  const slashIndex = ticketedName.indexOf('/');
  const surnameWords = splitWords(ticketedName.slice(0, slashIndex + 1));
  const givenWords = splitWords(ticketedName.slice(slashIndex + 1));
  const hasSeparateTitle = isTitle(givenWords.at(-1) ?? '');
  // Only trailing words are titles: SHRI is part of the name in "SHRI RAM MR".
  while (isTitle(givenWords.at(-1) ?? '')) {
    givenWords.pop();
  }
  const givenName = givenWords.join(' ');
  return {
    surname: surnameWords.join(' '),
    givenName: hasSeparateTitle
      ? givenName
      : givenName.replace(JOINED_TITLE, ''),
  };
}

/** Formats "RAO/ASHA MS" as "Asha Rao". */
export function formatPassengerName(ticketedName: string): string {
  const { givenName, surname } = parseTicketedName(ticketedName);
  return convertToTitleCase(`${givenName} ${surname}`.trim() || ticketedName);
}

/** Formats "RAO/ASHA MS" as "Asha", or returns the surname when there is no given name. */
export function formatGivenName(ticketedName: string): string {
  const { givenName, surname } = parseTicketedName(ticketedName);
  return convertToTitleCase(givenName || surname || ticketedName);
}
