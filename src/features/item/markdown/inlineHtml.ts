import type { Lexer, Token } from 'marked';
import { attribute, COMMENT, leadingElement, leadingTag } from './htmlTags';

const TOKEN_TYPES: Record<string, string> = {
  a: 'link',
  b: 'strong',
  strong: 'strong',
  i: 'em',
  em: 'em',
  s: 'del',
  del: 'del',
  strike: 'del',
  code: 'codespan',
  kbd: 'codespan',
  samp: 'codespan',
  tt: 'codespan',
};

/** These end a line where blocks cannot be, as in a table cell. */
const LINE_ENDS = new Set(['p', 'div', 'li', 'summary']);

/** The Markdown token that means the same as the HTML that the text starts with. A `space` draws nothing. */
export function inlineHtmlToken(text: string, lexer: Lexer): Token | undefined {
  if (!text.startsWith('<')) {
    return undefined;
  }
  const [comment] = COMMENT.exec(text) ?? [];
  if (comment?.endsWith('-->')) {
    return { type: 'space', raw: comment };
  }
  const tag = leadingTag(text);
  if (!tag) {
    return undefined;
  }
  const { raw, name, closing } = tag;
  if (name === 'br' || (closing && LINE_ENDS.has(name))) {
    return { type: 'br', raw };
  }
  if (name === 'img') {
    return {
      type: 'image',
      raw,
      href: attribute(raw, 'src'),
      text: attribute(raw, 'alt'),
    };
  }
  const type = TOKEN_TYPES[name];
  const element = type && leadingElement(text);
  return element
    ? {
        type,
        raw: element.raw,
        href: attribute(raw, 'href'),
        text: element.inner,
        tokens: lexer.inlineTokens(element.inner),
      }
    : { type: 'space', raw };
}
