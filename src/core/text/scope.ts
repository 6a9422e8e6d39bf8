import { memoize } from 'es-toolkit/function';
import { URL } from 'whatwg-url-minimum';
import { BlockWriter, type TextFormat } from './BlockWriter';
import { attribute, type HtmlElement } from './html';
import { STYLE_TAGS } from './tags';
import type { Alignment, LinkBase } from './tree';

/** Where in a text a node is being read. */
export interface ReadScope {
  writer: BlockWriter;
  format: TextFormat;
  /** How many blocks are around it, counting the text itself. */
  depth: number;
  /** Without one, references stay plain words. */
  base: LinkBase | undefined;
  /** The whole `http(s)` address for what an author wrote, or undefined for any other kind. */
  webUrl(address: string | undefined): URL | undefined;
  nextFoldId(): number;
}

export function rootScope(base: LinkBase | undefined): ReadScope {
  let folds = 0;
  return {
    writer: new BlockWriter(),
    format: { styles: [] },
    depth: 1,
    base,
    webUrl: memoize((address: string | undefined) => {
      const url = address ? URL.parse(address, base?.pageUrl) : null;
      return url && /^https?:$/.test(url.protocol) ? url : undefined;
    }),
    nextFoldId: () => folds++,
  };
}

const ALIGNMENTS: Alignment[] = ['left', 'center', 'right'];

function alignmentOf(element: HtmlElement) {
  // On a table it places the table, not the text.
  if (element.attrs.length === 0 || element.tagName === 'table') return;
  // A Markdown table gives its alignment as a style.
  const value =
    attribute(element, 'align') ??
    attribute(element, 'style')?.replace('text-align:', '');
  return ALIGNMENTS.find(alignment => alignment === value);
}

/** The format of the text inside an element. */
export function formatInside(
  element: HtmlElement,
  { format, webUrl }: ReadScope,
): TextFormat {
  const { styles, href, heading, align } = format;
  const tag = element.tagName;
  const style = STYLE_TAGS.get(tag);
  return {
    styles: style && !styles.includes(style) ? [...styles, style] : styles,
    href: tag === 'a' ? webUrl(attribute(element, 'href'))?.href : href,
    heading: /^h[1-6]$/.test(tag) ? Number(tag[1]) : heading,
    align: alignmentOf(element) ?? align,
  };
}
