import { clamp, sumBy } from 'es-toolkit/math';
import type { BlockOf, ImageSpan, Span, TextBlock } from '../../../core/text';
import { space } from '../../../shared/theme';
import { inlineSize, isInline } from './imageLayout';
import { textWidth } from './textWidth';
import type { ImageState } from './viewState';

/** `least` breaks no word, and `full` wraps no line. */
interface Widths {
  least: number;
  full: number;
}

type ImageStates = Record<string, ImageState>;

const CELL_PADDING = 2 * space.sm + 2;
/** Sentences wrap at this width before the table starts to scroll. */
const WRAP_WIDTH = 170;
const MAX_WORD_WIDTH = 1200;
const LARGE_IMAGE_WIDTH = 140;
const ICON_WIDTH = 22;
/** For a block that scrolls by itself. */
const SCROLLER_WIDTH = 240;
const INDENT = 38;
const HEADING_SCALE = 1.25;

/** A line can break at a space, and around any Chinese or Japanese character. */
const BREAK = /([ \n\u3000-\u9fff\uff00-\uffef])/;

function imageWidth(image: ImageSpan, state: ImageState) {
  if (!isInline(image, state)) return LARGE_IMAGE_WIDTH;
  return typeof state === 'object'
    ? inlineSize(image, state).width
    : Math.min(ICON_WIDTH + textWidth(image.alt, []), WRAP_WIDTH);
}

function spanWidths(spans: readonly Span[], images: ImageStates): Widths {
  const widths = { least: 0, full: 0 };
  let word = 0;
  let line = 0;
  function add(width: number, breaks: boolean) {
    word = breaks ? 0 : word + width;
    line += width;
    widths.least = Math.max(widths.least, word);
    widths.full = Math.max(widths.full, line);
  }

  for (const span of spans) {
    if (span.type === 'image') {
      add(imageWidth(span, images[span.src]), false);
    } else if (span.href && span.text.startsWith('http')) {
      // An address is no word, and may wrap anywhere.
      add(Math.min(textWidth(span.text, span.styles), WRAP_WIDTH), false);
    } else {
      for (const piece of span.text.split(BREAK)) {
        add(textWidth(piece, span.styles), BREAK.test(piece));
        if (piece === '\n') line = 0;
      }
    }
  }
  return widths;
}

const widest = (all: Widths[], extra = 0): Widths =>
  all.reduce(
    (most, { least, full }) => ({
      least: Math.max(most.least, least + extra),
      full: Math.max(most.full, full + extra),
    }),
    { least: extra, full: extra },
  );

function blockWidths(blocks: TextBlock[], images: ImageStates): Widths[] {
  return blocks.map(block => {
    switch (block.type) {
      case 'paragraph': {
        const { least, full } = spanWidths(block.spans, images);
        const scale = block.heading ? HEADING_SCALE : 1;
        return { least: least * scale, full: full * scale };
      }
      case 'quote':
        return widest(blockWidths(block.blocks, images), INDENT);
      case 'list': {
        const inner = block.items.flatMap(item => item.blocks);
        return widest(blockWidths(inner, images), INDENT);
      }
      case 'fold': {
        const summary = spanWidths(block.summary, images);
        return widest([summary, ...blockWidths(block.blocks, images)], INDENT);
      }
      case 'rule':
        return { least: 0, full: 0 };
      default:
        return { least: SCROLLER_WIDTH, full: SCROLLER_WIDTH };
    }
  });
}

/**
 * Rows are laid out one by one, so columns are judged beforehand from their
 * contents. Each has a width, and a share of any room left over.
 */
export function columnWidths(
  { columnCount, rows }: Pick<BlockOf<'table'>, 'columnCount' | 'rows'>,
  images: ImageStates,
) {
  const columns = Array.from({ length: columnCount }, () => ({
    width: CELL_PADDING,
    share: 1,
  }));
  // A cell that spans columns widens them only if their own cells leave too little room.
  for (const cell of rows.flat().sort((a, b) => a.columnSpan - b.columnSpan)) {
    const { least, full } = widest(
      blockWidths(cell.blocks, images),
      CELL_PADDING,
    );
    const wanted = clamp(least, Math.min(full, WRAP_WIDTH), MAX_WORD_WIDTH);
    const spanned = columns.slice(cell.column, cell.column + cell.columnSpan);
    const missing = Math.max(0, wanted - sumBy(spanned, ({ width }) => width));
    for (const column of spanned) {
      column.width += Math.ceil(missing / spanned.length);
      column.share = Math.max(column.share, full / spanned.length);
    }
  }
  return columns;
}
