import {
  defaultTreeAdapter,
  parseFragment,
  type DefaultTreeAdapterTypes,
} from 'parse5';
import { MAX_DEPTH, TooComplexError } from './limits';
import { toHtml } from './toHtml';

export type HtmlNode = DefaultTreeAdapterTypes.ChildNode;

function parseHtml(html: string) {
  let depth = 0;
  const treeAdapter: typeof defaultTreeAdapter = {
    ...defaultTreeAdapter,
    onItemPush() {
      if (++depth > MAX_DEPTH) throw new TooComplexError();
    },
    onItemPop() {
      depth--;
    },
  };
  return parseFragment(html, { treeAdapter }).childNodes;
}

/** The HTML nodes of some Markdown, or null if it is past the limits. */
export function parseDocument(markdown: string): HtmlNode[] | null {
  try {
    return parseHtml(toHtml(markdown));
  } catch (error) {
    if (error instanceof TooComplexError) return null;
    throw error;
  }
}

/** Every piece of text, but for those inside the tags named. */
export function textsOutside(
  nodes: readonly HtmlNode[],
  tags: readonly string[],
): string[] {
  return nodes.flatMap(node => {
    if ('value' in node) return node.value;
    return 'tagName' in node && !tags.includes(node.tagName)
      ? textsOutside(node.childNodes, tags)
      : [];
  });
}
