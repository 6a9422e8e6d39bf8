import type { Span, TextBlock } from './tree';

const plainSpan = (text: string): Span => ({ type: 'text', text, styles: [] });
const BREAK = plainSpan('\n');

/** A callout is written as a quote, but holds the author's own words. */
export const isQuotation = (block: TextBlock) =>
  block.type === 'quote' && !block.callout;

/** Every span in reading order, with a line break after each block. */
export function spansOf(
  blocks: readonly TextBlock[],
  skips?: (block: TextBlock) => boolean,
): Span[] {
  const found: Span[] = [];
  const addLine = (spans: readonly Span[]) =>
    [...spans, BREAK].forEach(span => found.push(span));
  const visitAll = (parent: { blocks: readonly TextBlock[] }) =>
    parent.blocks.forEach(visit);

  function visit(block: TextBlock): void {
    if (skips?.(block)) return;
    switch (block.type) {
      case 'paragraph':
        return addLine(block.spans);
      case 'code':
        return addLine([plainSpan(block.lines.join('\n'))]);
      case 'video':
        return addLine([plainSpan(block.href)]);
      case 'quote':
        return visitAll(block);
      case 'list':
        return block.items.forEach(visitAll);
      case 'table':
        return block.rows.flat().forEach(visitAll);
      case 'fold':
        addLine(block.summary);
        return visitAll(block);
    }
  }

  visitAll({ blocks });
  return found;
}

export const textOfSpan = (span: Span) =>
  span.type === 'text' ? span.text : span.alt;

export const textOf = (blocks: readonly TextBlock[]) =>
  spansOf(blocks).map(textOfSpan).join('').trim();

export const imagesOf = (blocks: readonly TextBlock[]) =>
  spansOf(blocks).filter(span => span.type === 'image');
