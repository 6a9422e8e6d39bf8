import { Lexer, type MarkedToken, type Token } from 'marked';

const HTML_MARKUP =
  /<!--[\s\S]*?(?:-->|$)|<(code|pre|a)\b[\s\S]*?<\/\1>|<[^>]*>/gi;

/** The words of some Markdown. With `proseOnly`, code and links are left out. */
function wordsOf(tokens: readonly Token[], proseOnly: boolean): string {
  const inside = (children: readonly Token[]) => wordsOf(children, proseOnly);
  const pieces = (tokens as MarkedToken[]).map(token => {
    switch (token.type) {
      case 'code':
      case 'codespan':
      case 'image':
        return proseOnly ? ' ' : ` ${token.text} `;
      case 'link':
        return proseOnly ? ' ' : inside(token.tokens);
      case 'html':
        return token.block ? token.text.replace(HTML_MARKUP, ' ') : ' ';
      case 'list':
        return token.items.map(item => ` ${inside(item.tokens)} `).join('');
      case 'table':
        return [token.header, ...token.rows]
          .flat()
          .map(cell => ` ${inside(cell.tokens)} `)
          .join('');
      case 'paragraph':
      case 'heading':
      case 'blockquote':
        return ` ${inside(token.tokens)} `;
      case 'text':
        if (proseOnly && token.escaped) return ' ';
        return token.tokens ? inside(token.tokens) : token.text;
      case 'strong':
      case 'em':
      case 'del':
        return inside(token.tokens);
      case 'escape':
        return token.text;
      default:
        return ' ';
    }
  });
  return pieces.join('');
}

function plain(markdown: string, proseOnly: boolean) {
  try {
    return wordsOf(Lexer.lex(markdown), proseOnly);
  } catch {
    // Thousands of nested quotes overflow the parser's stack, and must not cost the item.
    return markdown;
  }
}

/** Gives a test for a mention of the whole login, outside code, links, addresses and HTML comments. */
export function mentionTest(login: string) {
  const name = login.replace(/\W/g, '\\$&');
  const anywhere = new RegExp(`@${name}`, 'i');
  const whole = new RegExp(`(^|\\W)@${name}(?![\\w/-]|\\.+\\w)`, 'i');
  return (markdown: string) =>
    anywhere.test(markdown) && whole.test(plain(markdown, true));
}

const EXCERPT_SOURCE_LENGTH = 2000;
const EXCERPT_LENGTH = 160;

export function excerptOf(markdown: string) {
  const letters = [
    ...plain(markdown.slice(0, EXCERPT_SOURCE_LENGTH), false)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  const cut = letters.length > EXCERPT_LENGTH ? '…' : '';
  return letters.slice(0, EXCERPT_LENGTH).join('') + cut;
}
