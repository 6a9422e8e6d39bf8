import { parseDocument, textsOutside } from './document';
import { withEmoji } from './emoji';

const EXCERPT_LENGTH = 160;

/** The first words of a text as the app shows them. Quotes count only if the author added nothing. */
export function excerptOf(markdown: string): string {
  const nodes = parseDocument(markdown);
  const words = nodes
    ? textsOutside(nodes, ['blockquote']).join('').trim() ||
      textsOutside(nodes, []).join('')
    : markdown;
  const letters = [...withEmoji(words).replace(/\s+/g, ' ').trim()];
  return letters.length > EXCERPT_LENGTH
    ? `${letters.slice(0, EXCERPT_LENGTH - 1).join('')}…`
    : letters.join('');
}
