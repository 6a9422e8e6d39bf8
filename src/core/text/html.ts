import { sumBy } from 'es-toolkit/math';
import {
  defaultTreeAdapter,
  html as standard,
  parseFragment,
  type DefaultTreeAdapterTypes,
} from 'parse5';
import { checkLimit, costCounter, MAX_TAG_DEPTH } from './limits';

export type HtmlNode = DefaultTreeAdapterTypes.ChildNode;
export type HtmlElement = DefaultTreeAdapterTypes.Element;

/** Parses as a browser does, but stops at the limits. */
export function parseHtml(html: string): HtmlNode[] {
  let depth = 0;
  // The parser copies each unclosed `<b>` or `<a>` into every later paragraph.
  const addLength = costCounter(10_000 + 2 * html.length);
  const treeAdapter: typeof defaultTreeAdapter = {
    ...defaultTreeAdapter,
    createElement(tag, namespace, attributes) {
      addLength(
        tag.length +
          '<>'.length +
          sumBy(attributes, ({ name, value }) => name.length + value.length),
      );
      return defaultTreeAdapter.createElement(tag, namespace, attributes);
    },
    onItemPush: () => checkLimit(++depth, MAX_TAG_DEPTH),
    onItemPop: () => depth--,
  };
  const parent = defaultTreeAdapter.createElement('div', standard.NS.HTML, []);
  return parseFragment(parent, html, { treeAdapter, scriptingEnabled: false })
    .childNodes;
}

export const attribute = (element: HtmlElement, name: string) =>
  element.attrs.find(entry => entry.name === name)?.value;

export const childrenNamed = (parent: HtmlElement, ...tags: string[]) =>
  parent.childNodes.filter((node): node is HtmlElement =>
    tags.includes(node.nodeName),
  );

/** Every node in reading order, but for what is inside the tags to skip. */
export function descendants(
  nodes: readonly HtmlNode[],
  skipped: readonly string[] = [],
) {
  const found: HtmlNode[] = [];
  function visit(node: HtmlNode) {
    found.push(node);
    if ('tagName' in node && !skipped.includes(node.tagName)) {
      node.childNodes.forEach(visit);
    }
  }
  nodes.forEach(visit);
  return found;
}

/** The text inside an element, with its spaces and line breaks as written. */
export const rawText = (element: HtmlElement) =>
  descendants(element.childNodes)
    .map(node =>
      'value' in node ? node.value : node.nodeName === 'br' ? '\n' : '',
    )
    .join('');
