import type { CalloutKind, ListItem, TextBlock } from './tree';

const CALLOUT = /^\[!(note|tip|important|warning|caution)\](?:\n|$)/i;
const TASK = /^\[([ x])\](?:\s|$)/i;

/** Takes a marker off the start of the first paragraph, and gives the word inside it. */
function takeMarker(blocks: TextBlock[], pattern: RegExp) {
  const [paragraph] = blocks;
  if (paragraph?.type !== 'paragraph') return { blocks };
  const [span] = paragraph.spans;
  if (span?.type !== 'text' || span.styles.includes('code')) return { blocks };
  const match = pattern.exec(span.text);
  if (!match) return { blocks };

  const text = span.text.slice(match[0].length);
  const spans = [
    ...(text ? [{ ...span, text }] : []),
    ...paragraph.spans.slice(1),
  ];
  return {
    word: match[1]?.toLowerCase(),
    blocks: [
      ...(spans.length > 0 ? [{ ...paragraph, spans }] : []),
      ...blocks.slice(1),
    ],
  };
}

/** A quote, which is a callout if it starts with a line such as `[!TIP]`. */
export function toQuote(content: TextBlock[]): TextBlock {
  const { word, blocks } = takeMarker(content, CALLOUT);
  return { type: 'quote', callout: word as CalloutKind | undefined, blocks };
}

/** A list's item, which is a task if it starts with `[ ]` or `[x]`. */
export function toListItem(content: TextBlock[], number?: number): ListItem {
  const { word, blocks } = takeMarker(content, TASK);
  return { number, checked: word ? word === 'x' : undefined, blocks };
}
