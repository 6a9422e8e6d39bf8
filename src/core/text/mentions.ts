import { isQuotation, spansOf, textOfSpan } from './contents';
import { parseMarkdown } from './parseMarkdown';
import { MENTION } from './references';

/** Where a mention links to does not matter here. */
const ANY_PAGE = { webBase: '', repoName: '', pageUrl: 'https://github.com' };

function mentionsIn(markdown: string) {
  const blocks = parseMarkdown(markdown, ANY_PAGE);
  // Past the limits a text is shown as written, so all of it is prose.
  if (!blocks) return markdown.match(MENTION) ?? [];
  return spansOf(blocks, isQuotation)
    .filter(span => span.type === 'text' && span.styles.includes('mention'))
    .map(textOfSpan);
}

/** Those of the names (logins or `org/team`) that the text mentions outside code, links, HTML comments and quotes. */
export function findMentions(
  markdown: string,
  names: readonly string[],
): string[] {
  // Most texts stop here, and then a sync never loads the parsers.
  if (!markdown.includes('@')) return [];
  const lowered = markdown.toLowerCase();
  const written = names.filter(name =>
    lowered.includes(`@${name.toLowerCase()}`),
  );
  if (written.length === 0) return [];

  const found = new Set(mentionsIn(markdown).map(text => text.toLowerCase()));
  return written.filter(name => found.has(`@${name.toLowerCase()}`));
}
