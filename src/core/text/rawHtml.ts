import type { MarkdownIt, Token } from 'markdown-it';
import { KNOWN_TAGS } from './tags';

/** These would swallow the text after them. All but the last two are GitHub's own list. */
const SWALLOWING_TAG =
  /<(?=\/?(?:title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext|template|select)[\s/>])/gi;

const escapeSwallowing = (html: string) => html.replace(SWALLOWING_TAG, '&lt;');

function filterTag(tag: Token, before: Token | undefined, closed: Set<string>) {
  const html = escapeSwallowing(tag.content);
  const name = /^<\/?([\w-]+)/.exec(html)?.[1]?.toLowerCase();
  if (!name || KNOWN_TAGS.has(name)) return html;
  // `List<T>` and `git switch <branch>` are prose that only looks like HTML.
  const isProse =
    html.toLowerCase() === `<${name}>` &&
    !closed.has(`</${name}`) &&
    before?.type === 'text' &&
    /(?:^|\w)[ .(:="]*$/.test(before.content.slice(-3));
  return isProse ? html.replace('<', '&lt;') : '';
}

/** Decides which of the tags that an author typed reach the HTML parser, and which show as text. */
export function filterRawHtml(parser: MarkdownIt) {
  parser.core.ruler.push('filter_raw_html', ({ src, tokens }) => {
    const closed = new Set(src.toLowerCase().match(/<\/[\w-]+/g));
    for (const block of tokens) {
      if (block.type === 'html_block') {
        block.content = escapeSwallowing(block.content);
      }
      block.children?.forEach((token, index, siblings) => {
        if (token.type === 'html_inline') {
          token.content = filterTag(token, siblings[index - 1], closed);
        }
      });
    }
  });
}
