import type { Links, Token, Tokens } from 'marked';
import { MarkedTokenizer } from 'react-native-marked';
import { URL } from 'whatwg-url-minimum';
import { COMMENT, leadingElement, leadingTag } from './htmlTags';
import { inlineHtmlToken } from './inlineHtml';

/** The renderer is told nothing of task boxes, so they reach it as this HTML. */
export const TASK_HTML = { done: '<input checked>', open: '<input>' };

const DETAILS = /<details[\s>]/i;

const htmlToken = (raw: string): Tokens.HTML => ({
  type: 'html',
  block: true,
  pre: false,
  raw,
  text: raw,
});

/** Adds what GitHub has beyond the library: task boxes, HTML, and links relative to the item's page. */
export class GitHubTokenizer extends MarkedTokenizer {
  private readonly pageUrl: string;

  constructor(pageUrl: string) {
    super();
    this.pageUrl = pageUrl;
  }

  override html(src: string) {
    const [comment] = COMMENT.exec(src) ?? [];
    if (comment) {
      return htmlToken(comment);
    }
    const tag = leadingTag(src);
    if (tag?.name === 'details' && !tag.closing) {
      return htmlToken(leadingElement(src)?.raw ?? src);
    }
    const block = tag ? super.html(src)?.raw : undefined;
    if (!block) {
      return undefined;
    }
    // Details may hold blank lines, so they must start a token of their own.
    const detailsAt = block.search(DETAILS);
    return htmlToken(detailsAt > 0 ? block.slice(0, detailsAt) : block);
  }

  override tag(src: string) {
    // The lexer takes any kind of token from here, though its types name only one.
    return this.located(inlineHtmlToken(src, this.lexer)) as
      Tokens.Tag | undefined;
  }

  override list(src: string) {
    const list = super.list(src);
    for (const item of list?.items ?? []) {
      if (item.task) {
        item.tokens.unshift(
          htmlToken(item.checked ? TASK_HTML.done : TASK_HTML.open),
        );
      }
    }
    return list;
  }

  override codespan(src: string) {
    const code = super.codespan(src);
    // The library decodes entities in code, where they must stay as written.
    return code && { ...code, text: code.text.replaceAll('&', '&amp;') };
  }

  override link(src: string) {
    return this.located(super.link(src));
  }

  override reflink(src: string, links: Links) {
    return this.located(super.reflink(src, links));
  }

  private located<T extends Token>(token: T | undefined) {
    return token && 'href' in token
      ? {
          ...token,
          href:
            (token.href && URL.parse(token.href, this.pageUrl)?.href) ||
            'about:blank',
        }
      : token;
  }
}
