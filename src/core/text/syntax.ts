import { parse, type TokenType } from 'sugar-high/core';
import { lang, languages } from 'sugar-high/lang';

export type SyntaxRole = 'keyword' | 'string' | 'comment' | 'type' | 'property';

export interface CodeToken {
  text: string;
  role?: SyntaxRole;
}

const ROLES: Partial<Record<TokenType, SyntaxRole>> = {
  keyword: 'keyword',
  string: 'string',
  comment: 'comment',
  class: 'type',
  entity: 'type',
  property: 'property',
};

/** Longer code stays plain, which bounds the tokenizer's work. */
const MAX_COLORED_LENGTH = 10_000;

/** The tokens of each line, or undefined if the code stays plain. The language is a name, alias or file extension. */
export function colorLines(
  lines: readonly string[],
  language: string,
): CodeToken[][] | undefined {
  const code = lines.join('\n');
  if (!language || code.length > MAX_COLORED_LENGTH) return undefined;
  const id = lang(language);
  const config = languages.find(entry => entry.id === id)?.config;
  if (!config || id === 'plaintext') return undefined;

  const parsed = parse(code, config).lines;
  return lines.map((text, index) => {
    const line = parsed[index];
    // What the author wrote matters more than its colours.
    if (line?.value !== text) return [{ text }];
    const tokens: CodeToken[] = [];
    for (const { type, value } of line.tokens) {
      const last = tokens.at(-1);
      if (last && last.role === ROLES[type]) last.text += value;
      else tokens.push({ text: value, role: ROLES[type] });
    }
    return tokens;
  });
}
