import type { Span } from '../../../core/text';

/** iOS draws nothing of a very tall text. */
export const LINES_PER_TEXT = 100;

/** On a narrow phone. */
const CHARACTERS_PER_LINE = 30;

/** A line with its break, or some of a long one: up to a space, if it has any. */
const PIECE = /.{0,1000}(?:\n|$)|.{1,1000} |[^]{1,1000}/gu;

/** Cuts a long paragraph, such as a pasted log, into texts of a safe height. */
export function splitTall(spans: readonly Span[]): Span[][] {
  let part: Span[] = [];
  const parts = [part];
  let lines = 0;
  for (const span of spans) {
    if (span.type === 'image') {
      part.push(span);
      continue;
    }
    let text = '';
    for (const piece of span.text.match(PIECE) ?? []) {
      const endsLine = piece.endsWith('\n');
      text += piece;
      lines += piece.length / CHARACTERS_PER_LINE + Number(endsLine);
      // A cut inside a line shows, so it is put off for longer.
      if (lines < LINES_PER_TEXT * (endsLine ? 1 : 1.5)) continue;
      part.push({ ...span, text: endsLine ? text.slice(0, -1) : text });
      parts.push((part = []));
      text = '';
      lines = 0;
    }
    if (text) part.push({ ...span, text });
  }
  return parts.filter(({ length }) => length > 0);
}
