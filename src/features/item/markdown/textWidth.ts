import type { SpanStyle } from '../../../core/text';
import { typeScale } from '../../../shared/theme';

/** Widths in ems. They err on the wide side, since a word that is too long for its column would be broken. */
function characterWidth(character: string, monospaced: boolean) {
  if (character >= '\u2190') return 1.4;
  if (monospaced) return 0.58;
  if (" iljI.,:;'|!".includes(character)) return 0.3;
  if ('ftr()[]/'.includes(character)) return 0.42;
  if ('mwMW%@—…'.includes(character)) return 1;
  if (character >= 'a' && character <= 'z') return 0.61;
  return character < 'A' ? 0.66 : 0.76;
}

/** About how wide some body text is drawn. */
export function textWidth(text: string, styles: readonly SpanStyle[]) {
  const monospaced = styles.includes('code');
  let ems = styles.includes('key') ? 0.5 : 0;
  for (const character of text) ems += characterWidth(character, monospaced);
  return ems * typeScale.body.fontSize * (styles.includes('bold') ? 1.06 : 1);
}
