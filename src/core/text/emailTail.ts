import { textOf } from './contents';
import type { TextBlock } from './tree';

/** Mail programs that quote with `>` put such a line first, with a date in it. */
const ATTRIBUTION = /^(?:On |在 ?)(?=[^]*\d{4})[^]*(?:wrote|写道)[:：]$/;
const MAX_ATTRIBUTION_LENGTH = 300;

/** The others copy the message's headers, and mark nothing after them. */
const COPIED_HEADERS =
  /^(?:[-_]{3,}[^\n]{0,80}\n)?(?:From|发件人)[:：].*@.*\n(?:Sent|发送时间)[:：]/;

const NOTIFICATION_FOOTER = 'Reply to this email directly';
const SIGNATURE = /^(?:--\s|--$|Sent from )/;

const startOf = (block?: TextBlock) =>
  block?.type === 'paragraph'
    ? textOf([block]).slice(0, MAX_ATTRIBUTION_LENGTH)
    : '';

function tailStart(blocks: TextBlock[]) {
  const headers = blocks.findIndex(block =>
    COPIED_HEADERS.test(startOf(block)),
  );
  if (headers >= 0) {
    return blocks[headers - 1]?.type === 'rule' ? headers - 1 : headers;
  }

  // A quote that the author went on to answer is no tail.
  const end = blocks.map(block => block.type).lastIndexOf('quote') + 1;
  if (end === 0 || (blocks[end] && !SIGNATURE.test(startOf(blocks[end])))) {
    return -1;
  }
  let start = end;
  while (blocks[start - 1]?.type === 'quote') start--;
  if (ATTRIBUTION.test(startOf(blocks[start - 1]))) return start - 1;
  return textOf(blocks.slice(start)).includes(NOTIFICATION_FOOTER) ? start : -1;
}

/** Folds the earlier message that a reply by e-mail ends with. */
export function foldEmailTail(blocks: TextBlock[]): TextBlock[] {
  const start = tailStart(blocks);
  if (start < 1) return blocks;
  return [
    ...blocks.slice(0, start),
    {
      type: 'fold',
      id: 'email',
      summary: [],
      startsOpen: false,
      blocks: blocks.slice(start),
    },
  ];
}
