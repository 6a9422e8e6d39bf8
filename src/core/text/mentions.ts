import { parseDocument, textsOutside } from './document';

/** A whole `@login` or `@org/team`. One that follows a letter is part of an e-mail address. */
const MENTION = /\B@([a-z\d][\w-]*(?:\/[\w-]+)?)(?![\w/-]|\.+\w)/gi;
const WITHOUT_MENTIONS = ['a', 'blockquote', 'code', 'pre', 'tt'];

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

  const nodes = parseDocument(markdown);
  const prose = nodes
    ? textsOutside(nodes, WITHOUT_MENTIONS).join(' ')
    : markdown;
  const found = new Set(prose.toLowerCase().match(MENTION));
  return written.filter(name => found.has(`@${name.toLowerCase()}`));
}
