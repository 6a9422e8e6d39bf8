import { descendants, parseHtml } from './html';
import { withinLimits } from './limits';
import { MENTION } from './references';
import { toHtml } from './toHtml';

const NOT_PROSE = ['a', 'blockquote', 'code', 'pre', 'samp', 'tt'];

const proseOf = (markdown: string) =>
  descendants(parseHtml(toHtml(markdown)), NOT_PROSE)
    .map(node => ('value' in node ? node.value : ''))
    .join(' ');

/** Those of the names (logins or `org/team`) that the text mentions outside code, links, HTML comments and quotes. */
export function findMentions(
  markdown: string,
  names: readonly string[],
): string[] {
  if (!markdown.includes('@')) return [];
  const lowered = markdown.toLowerCase();
  const written = names.filter(name =>
    lowered.includes(`@${name.toLowerCase()}`),
  );
  if (written.length === 0) return [];

  // Past the limits a text is shown as written, so all of it is prose.
  const prose = withinLimits(() => proseOf(markdown)) ?? markdown;
  const found = new Set(prose.toLowerCase().match(MENTION));
  return written.filter(name => found.has(`@${name.toLowerCase()}`));
}
