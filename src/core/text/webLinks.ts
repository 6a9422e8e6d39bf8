import { identity } from 'es-toolkit/function';
import { trimEnd } from 'es-toolkit/string';
import type { MarkdownIt } from 'markdown-it';

const MAX_WWW_LENGTH = 2000;

/** At the end of an address, these close the emphasis around it. */
const CLOSING_MARKS = ['*', '_', '~'];

/** As on GitHub, a bare address is a link if it starts with `http` or `www.` */
export function webLinks(parser: MarkdownIt) {
  const { linkify } = parser;

  /** The length of the `//host/path` at a position, or 0. */
  function validate(text: string, position: number) {
    const pattern = linkify.re.get_http_validator();
    pattern.lastIndex = position;
    return trimEnd(pattern.exec(text)?.[0] ?? '', CLOSING_MARKS).length;
  }

  linkify
    .set({ fuzzyEmail: false })
    .add('//', null)
    .add('ftp:', null)
    .add('mailto:', null)
    .add('http:', { validate })
    .add('https:', { validate })
    .add('www.', {
      validate(text, position) {
        const rest = text.slice(position, position + MAX_WWW_LENGTH);
        return Math.max(0, validate(`//${rest}`, 0) - '//'.length);
      },
      normalize(match) {
        match.url = `http://${match.url}`;
      },
    });

  // Addresses are checked and encoded later, with those of raw HTML.
  parser.validateLink = () => true;
  parser.normalizeLink = identity;
  parser.normalizeLinkText = identity;
}
