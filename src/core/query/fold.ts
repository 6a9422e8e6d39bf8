import { withEmoji } from '../text';

const ASCII = /^[\t-~]*$/;
/** Zero-width spaces and direction marks, which come along with pasted text. */
export const INVISIBLE =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** Accents, and the selectors that make `⚠` a picture. */
const MARKS = /[\u0300-\u036f]|\ufe0e|\ufe0f/;
const IGNORED = new RegExp(`${MARKS.source}|${INVISIBLE.source}`, 'g');
const EMOJI = /[\u2100-\u2bff\u20e3\ud83c-\ud83e]/;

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
  '−': '-',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The form in which text is compared: no case, accents or full-width letters. */
export function fold(text: string): string {
  if (ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(UNPLAIN, letter => PLAIN[letter] ?? letter)
    .normalize('NFC');
}

const asDrawn = (folded: string) =>
  folded.includes(':') ? fold(withEmoji(folded)) : folded;

/** The form in which names are compared, where `:bug:` is the 🐛 that is drawn for it. */
export const nameKey = (name: string) => asDrawn(fold(name));

/** Tests whether one folded text holds another, as it is written or as it is drawn. */
export const holds = (sought: string) =>
  EMOJI.test(sought)
    ? (text: string) => text.includes(sought) || asDrawn(text).includes(sought)
    : (text: string) => text.includes(sought);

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
