// Letters and marks that Unicode normalization does not decompose.
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  ẞ: 'SS',
  Æ: 'AE',
  æ: 'ae',
  Œ: 'OE',
  œ: 'oe',
  Ø: 'O',
  ø: 'o',
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  Ð: 'D',
  ð: 'd',
  Þ: 'TH',
  þ: 'th',
  ı: 'i',
  '’': "'",
  '‘': "'",
  '–': '-',
};

/** Converts "D’SOUZA/ZOË" to "D'SOUZA/ZOE". Characters with no Latin form are removed. */
export function convertToAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^ -~]/g, character => TRANSLITERATIONS[character] ?? '');
}
