import { BlockWriter } from './BlockWriter';
import { spansOf, textOfSpan } from './contents';
import { withEmoji } from './emoji';
import {
  attribute,
  childrenNamed,
  rawText,
  type HtmlElement,
  type HtmlNode,
} from './html';
import { isVideoFile, toImage } from './images';
import { checkLimit, MAX_BLOCK_DEPTH } from './limits';
import { toListItem, toQuote } from './markers';
import { shortName, splitReferences } from './references';
import { formatInside, rootScope, type ReadScope } from './scope';
import { shiftedText } from './shiftedText';
import { toTable } from './table';
import { PARAGRAPH_TAGS } from './tags';
import type { LinkBase, ListItem, TextBlock } from './tree';

type BlockReader = (element: HtmlElement, scope: ReadScope) => void;

/** Builds the safe tree. Nothing of the HTML reaches it but what the readers here take. */
export function toBlocks(nodes: HtmlNode[], base?: LinkBase): TextBlock[] {
  const scope = rootScope(base);
  readNodes(nodes, scope);
  return scope.writer.finish();
}

function readNodes(nodes: HtmlNode[], scope: ReadScope) {
  for (const node of nodes) {
    if ('value' in node) {
      readText(node.value, scope);
    } else if ('tagName' in node) {
      (READERS.get(node.tagName) ?? readChildren)(node, scope);
    }
  }
}

function readText(value: string, { writer, format, base }: ReadScope) {
  if (format.styles.includes('code')) return writer.addText(value, format);
  const prose = withEmoji(value);
  if (!base) return writer.addText(prose, format);
  for (const { text, href, style } of splitReferences(prose, base)) {
    const styles = style ? format.styles.concat(style) : format.styles;
    writer.addText(text, href ? { ...format, styles, href } : format);
  }
}

const readChildren: BlockReader = (element, scope) => {
  const isParagraph = PARAGRAPH_TAGS.has(element.tagName);
  if (isParagraph) scope.writer.endParagraph();
  const format = formatInside(element, scope);
  readNodes(element.childNodes, { ...scope, format });
  if (isParagraph) scope.writer.endParagraph();
};

function blocksInside(
  element: HtmlElement,
  scope: ReadScope,
  nodes = element.childNodes,
) {
  const depth = scope.depth + 1;
  checkLimit(depth, MAX_BLOCK_DEPTH);
  const writer = new BlockWriter();
  const format = formatInside(element, scope);
  readNodes(nodes, { ...scope, writer, format, depth });
  return writer.finish();
}

/** The text of an element that holds nothing else. */
function onlyText({ childNodes: [first, second] }: HtmlElement) {
  return first && !second && 'value' in first ? first.value : '';
}

const readLink: BlockReader = (element, scope) => {
  const text = onlyText(element);
  const isBare = text && text === attribute(element, 'href');
  if (!isBare || !scope.base) {
    // A link's words refer to nothing else, even if the link is inert.
    return readChildren(element, { ...scope, base: undefined });
  }
  const name = shortName(text, scope.base) ?? text;
  scope.writer.addText(name, formatInside(element, scope));
};

const readShifted: BlockReader = (element, scope) => {
  const { writer, format } = scope;
  const tag = element.tagName === 'sup' ? 'sup' : 'sub';
  const shifted = shiftedText(onlyText(element), tag);
  if (shifted) return writer.addText(shifted, format);
  // Small type alone would still read as one word or number with what came before.
  if (writer.isInWord() && /^[\w+-]/.test(rawText(element))) {
    writer.addText(tag === 'sup' ? '^' : '_', format);
  }
  readChildren(element, scope);
};

const readInlineQuote: BlockReader = (element, scope) => {
  scope.writer.addText('“', scope.format);
  readChildren(element, scope);
  scope.writer.addText('”', scope.format);
};

const readImage: BlockReader = (element, { writer, format, webUrl }) => {
  const src = webUrl(attribute(element, 'src'));
  if (!src) {
    writer.addText(attribute(element, 'alt') ?? '', format);
  } else if (isVideoFile(src.href)) {
    writer.addBlock({ type: 'video', href: src.href });
  } else {
    writer.addImage(toImage(element, src, format.href), format);
  }
};

const readVideo: BlockReader = (element, scope) => {
  const href = [element, ...childrenNamed(element, 'source')]
    .map(source => scope.webUrl(attribute(source, 'src')))
    .find(Boolean)?.href;
  if (href) scope.writer.addBlock({ type: 'video', href });
  // `<video />` does not close itself, so the rest of the text may be inside.
  readChildren(element, scope);
};

const readCode: BlockReader = (element, { writer }) => {
  const [code] = childrenNamed(element, 'code');
  const language =
    attribute(element, 'lang') ??
    /^language-(\S+)/.exec((code && attribute(code, 'class')) ?? '')?.[1];
  const text = rawText(element);
  writer.addBlock({
    type: 'code',
    lines: text ? text.replace(/\n$/, '').split('\n') : [],
    language: language?.toLowerCase() ?? '',
  });
};

const readList: BlockReader = (element, scope) => {
  const isNumbered = element.tagName === 'ol';
  const start = attribute(element, 'start') ?? '';
  const first = /^\d{1,9}$/.test(start) ? Number(start) : 1;
  const items: ListItem[] = [];
  for (const node of element.childNodes) {
    const blocks = blocksInside(element, scope, [node]);
    const previous = items.at(-1);
    if (node.nodeName !== 'li' && previous) {
      // People put an inner list after its item as often as inside it.
      blocks.forEach(block => previous.blocks.push(block));
    } else if (node.nodeName === 'li' || blocks.length > 0) {
      items.push(
        toListItem(blocks, isNumbered ? first + items.length : undefined),
      );
    }
  }
  if (items.length > 0) scope.writer.addBlock({ type: 'list', items });
};

const readTable: BlockReader = (element, scope) => {
  readNodes(childrenNamed(element, 'caption'), scope);
  const table = toTable(element, cell => blocksInside(cell, scope));
  if (table.rows.length > 0) scope.writer.addBlock(table);
};

const readDetails: BlockReader = (element, scope) => {
  const [title] = childrenNamed(element, 'summary');
  const body = element.childNodes.filter(node => node !== title);
  // The summary is a button, so it holds nothing else to tap.
  const summary = spansOf(title ? blocksInside(title, scope) : [])
    .slice(0, -1)
    .map(span => ({
      type: 'text' as const,
      text: textOfSpan(span),
      styles: span.type === 'text' ? span.styles : [],
    }));
  scope.writer.addBlock({
    type: 'fold',
    id: scope.nextFoldId(),
    summary: summary.filter(span => span.text),
    startsOpen: attribute(element, 'open') !== undefined,
    blocks: blocksInside(element, scope, body),
  });
};

const READERS = new Map(
  Object.entries<BlockReader>({
    a: readLink,
    blockquote: (element, scope) =>
      scope.writer.addBlock(toQuote(blocksInside(element, scope))),
    br: (_, { writer, format }) => writer.addLineBreak(format),
    details: readDetails,
    hr: (_, { writer }) => writer.addBlock({ type: 'rule' }),
    img: readImage,
    ol: readList,
    pre: readCode,
    q: readInlineQuote,
    sub: readShifted,
    sup: readShifted,
    table: readTable,
    ul: readList,
    video: readVideo,
  }),
);
