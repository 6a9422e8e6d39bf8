import { isQuotation, textOf } from './contents';
import { parseMarkdown } from './parseMarkdown';

const EXCERPT_LENGTH = 160;

/** Leaves room for a template's hidden comments or a long quote before the first words. */
const SOURCE_LENGTH = 8000;

/** The first words of a text as the app shows them. Quotes count only if the author added nothing. */
export function excerptOf(markdown: string): string {
  const source = markdown.slice(0, SOURCE_LENGTH);
  const blocks = parseMarkdown(source);
  const own = blocks?.filter(
    block =>
      !isQuotation(block) && !(block.type === 'fold' && block.id === 'email'),
  );
  const words = blocks ? textOf(own ?? []) || textOf(blocks) : source;
  const letters = [...words.replace(/\s+/g, ' ').trim()];
  return letters.length > EXCERPT_LENGTH
    ? `${letters.slice(0, EXCERPT_LENGTH - 1).join('')}…`
    : letters.join('');
}
