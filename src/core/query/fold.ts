const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Letters whose stroke is no separate accent, and the punctuation that phones type. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The form in which text is compared: no case, accents or full-width letters. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNPLAIN, letter => PLAIN[letter] ?? letter)
    .normalize('NFC');
}

/** Compares as text in natural order, `v2` before `v10`: each number is led by its length. */
export const naturalKey = (text: string) =>
  fold(text)
    .trim()
    .replace(
      /0*(\d+)/g,
      (_, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`,
    );

export const compareText = (a: string, b: string) =>
  a === b ? 0 : a < b ? -1 : 1;
