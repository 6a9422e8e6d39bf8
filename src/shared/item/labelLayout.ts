import type { Label } from '../../core/model/item';
import { familyOf, wholeFamily } from '../../core/query';
import { withEmoji } from '../../core/text';

/** Labels with equal names are one label, whatever their repository or letter case. */
export const labelKey = ({ name }: Pick<Label, 'name'>) => name.toLowerCase();

/** Pinned labels first, in the order of pinning; hidden ones left out. A choice about a label goes before one about its family. */
export function arrangeLabels(
  labels: readonly Label[],
  pinned: readonly string[],
  hidden: readonly string[] = [],
): Label[] {
  const keyOf = (label: Label) => {
    const own = labelKey(label);
    const isChosen = pinned.includes(own) || hidden.includes(own);
    const family = !isChosen && familyOf(label.name);
    return family ? wholeFamily(family) : own;
  };
  const rank = (label: Label) => {
    const place = pinned.indexOf(keyOf(label));
    return place < 0 ? pinned.length : place;
  };
  return labels
    .filter(label => !hidden.includes(keyOf(label)))
    .sort((a, b) => rank(a) - rank(b));
}

export const LABEL_GAP = 4;
const LETTER_WIDTH = 5.6;
const OVERFLOW_WIDTH = 22;
/** CJK and emoji, which are twice as wide as a letter. An emoji of two code units is counted twice already. */
const WIDE_CHARACTERS = /[\u2600-\ud7ff\ue000-\uffff]/g;

export const textWidth = (text: string) =>
  (text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0)) * LETTER_WIDTH;

/**
 * How many chips fit on one line beside "+N"; always at least one. Widths are estimated, because
 * measuring would draw every row twice, and a chip shortens its text if the estimate falls short.
 */
export function countFitting(
  labels: readonly Label[],
  width: number,
  /** The width of a chip around its text. */
  frame: number,
): number {
  let used = 0;
  const firstLeftOut = labels.findIndex((label, index) => {
    used += textWidth(withEmoji(label.name)) + frame + LABEL_GAP;
    const reserved = index < labels.length - 1 ? OVERFLOW_WIDTH : 0;
    return index > 0 && used + reserved > width;
  });
  return firstLeftOut < 0 ? labels.length : firstLeftOut;
}
