import { dropRightWhile } from 'es-toolkit/array';
import { parse, type ParseOptions, type TokenType } from 'sugar-high/core';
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

/** The tokenizer's time can grow with the square of its input, so it gets this much at once. */
export const SECTION_LENGTH = 1200;

function sectionAt(lines: readonly string[], start: number) {
  let room = SECTION_LENGTH;
  let end = start;
  while ((room -= (lines[end]?.length ?? Infinity) + 1) >= 0) end++;
  return lines.slice(start, end);
}

function colorSection(lines: string[], config: ParseOptions): CodeToken[][] {
  const parsed = parse(lines.join('\n'), config).lines;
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

function mayEndInStringOrComment(line: CodeToken[]) {
  const last = line.at(-1);
  return !last?.text || last.role === 'string' || last.role === 'comment';
}

/** The tokens of each line, or undefined if the code stays plain. The language is a name, alias or file extension. */
export function colorLines(
  lines: readonly string[],
  language: string,
): CodeToken[][] | undefined {
  if (!language) return undefined;
  const id = lang(language);
  const config = languages.find(entry => entry.id === id)?.config;
  if (!config || id === 'plaintext') return undefined;

  const colored: CodeToken[][] = [];
  for (const [index, text] of lines.entries()) {
    if (colored[index]) continue;
    const section = colorSection(sectionAt(lines, index), config);
    // A string or comment that was cut short is left for the next section, unless it fills most of this one.
    const whole = dropRightWhile(section, mayEndInStringOrComment);
    const kept = whole.length > section.length / 2 ? whole : section;
    colored.push(...(kept.length > 0 ? kept : [[{ text }]]));
  }
  return colored;
}
