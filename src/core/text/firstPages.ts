import type { TextBlock } from './tree';

/** About how many views are drawn at once. Each block, item, row, cell, span and line of code counts as one. */
export const PAGE_VIEWS = 2500;
/** What an image, or a block with a frame, icon or scroller, needs besides. */
const FRAME_VIEWS = 8;
/** Coloured code needs a view for every few characters. */
const CHARACTERS_PER_VIEW = 6;

/** As much of a text as fits in some pages. A fold that starts closed has pages of its own. */
export function firstPages(all: readonly TextBlock[], pages: number) {
  let room = pages * PAGE_VIEWS;
  let hasMore = false;

  function take<Part>(parts: readonly Part[], fit: (part: Part) => Part) {
    const taken: Part[] = [];
    for (const part of parts) {
      if (room-- <= 0) {
        hasMore = true;
        break;
      }
      taken.push(fit(part));
    }
    return taken;
  }

  function weighing<Part>(views: (part: Part) => number) {
    return (part: Part) => {
      room -= views(part);
      return part;
    };
  }

  function fitInside<Parent extends { blocks: TextBlock[] }>(parent: Parent) {
    return { ...parent, blocks: take(parent.blocks, fitBlock) };
  }

  function fitBlock(block: TextBlock): TextBlock {
    if (block.type !== 'paragraph') room -= FRAME_VIEWS;
    switch (block.type) {
      case 'paragraph':
        return {
          ...block,
          spans: take(
            block.spans,
            weighing(span => (span.type === 'image' ? FRAME_VIEWS : 0)),
          ),
        };
      case 'code':
        return {
          ...block,
          lines: take(
            block.lines,
            weighing(line =>
              block.language ? line.length / CHARACTERS_PER_VIEW : 0,
            ),
          ),
        };
      case 'quote':
        return fitInside(block);
      case 'list':
        return { ...block, items: take(block.items, fitInside) };
      case 'table':
        return {
          ...block,
          rows: take(block.rows, row => take(row, fitInside)),
        };
      case 'fold': {
        const fold = { ...block, summary: take(block.summary, span => span) };
        return block.startsOpen ? fitInside(fold) : fold;
      }
      default:
        return block;
    }
  }

  const blocks = take(all, fitBlock);
  return { blocks, hasMore };
}
