import { decode } from 'html-entities';

/** The tags that GitHub lets through. Any other, such as `<script>` or the `<T>` of `List<T>`, stays text. */
const KNOWN = new Set(
  `a abbr b blockquote br caption center cite code dd del details div dl dt em figcaption figure g-emoji
   h1 h2 h3 h4 h5 h6 hr i img ins kbd li mark ol p picture pre q s samp small source span strike strong
   sub summary sup table tbody td tfoot th thead tr tt u ul var`.split(/\s+/),
);

const TAG = /^ {0,3}<(\/?)([a-z][a-z\d-]*)(?:[\s/][^<>]*)?>/i;

export const COMMENT = /^ {0,3}<!--[\s\S]*?(?:-->|$)/;

/** The known tag that the text starts with. */
export function leadingTag(text: string) {
  const [raw = '', slash, written = ''] = TAG.exec(text) ?? [];
  const name = written.toLowerCase();
  return KNOWN.has(name) ? { raw, name, closing: slash === '/' } : null;
}

export function attribute(tag: string, name: string) {
  const match = new RegExp(
    `\\s${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)'|([^\\s>]+))`,
    'i',
  ).exec(tag);
  return decode(match?.[1] ?? match?.[2] ?? match?.[3] ?? '', {
    scope: 'attribute',
  });
}

/** The element that the text starts with, through its own closing tag, or null if it is never closed. */
export function leadingElement(text: string) {
  const opening = leadingTag(text);
  if (!opening || opening.closing) {
    return null;
  }
  let depth = 0;
  for (const tag of text.matchAll(
    new RegExp(`<(/?)${opening.name}(?:\\s[^<>]*)?>`, 'gi'),
  )) {
    depth += tag[1] ? -1 : 1;
    if (depth === 0) {
      const inner = text.slice(opening.raw.length, tag.index);
      return { raw: opening.raw + inner + tag[0], inner };
    }
  }
  return null;
}

/** Splits a `<details>` element. One that is never closed runs to the end. */
export function detailsParts(html: string) {
  const opening = leadingTag(html)?.raw ?? '';
  const inner = (
    leadingElement(html)?.inner ?? html.slice(opening.length)
  ).trim();
  const summary =
    leadingTag(inner)?.name === 'summary' ? leadingElement(inner) : null;
  return {
    open: /\sopen\b/i.test(opening),
    summary: summary?.inner ?? '',
    body: inner.slice(summary?.raw.length),
  };
}
