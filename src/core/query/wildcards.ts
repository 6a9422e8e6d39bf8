import { nameKey } from './fold';

const PART = /\*((?:\\\*|[^*])*)/g;

/** The value that stands for exactly this name, even if it holds a `*`. */
export const escapeName = (name: string) => name.replaceAll('*', '\\*');
export const unescapeName = (value: string) => value.replaceAll('\\*', '*');

/** Tests a `nameKey` against a value in which `*` is any text. A regular expression of many stars could take minutes. */
export function nameMatcher(value: string) {
  const [first = '', ...middle] = Array.from(
    `*${nameKey(value)}`.matchAll(PART),
    ([, part = '']) => unescapeName(part),
  );
  const last = middle.pop();
  return (name: string) => {
    if (last === undefined) return name === first;
    if (!name.startsWith(first)) return false;
    let at = first.length;
    for (const part of middle) {
      const found = name.indexOf(part, at);
      if (found < 0) return false;
      at = found + part.length;
    }
    return name.slice(at).endsWith(last);
  };
}
