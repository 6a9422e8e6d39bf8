import { foldEmailTail } from './emailTail';
import { parseHtml } from './html';
import { withinLimits } from './limits';
import { toBlocks } from './toBlocks';
import { toHtml } from './toHtml';
import type { LinkBase, TextBlock } from './tree';

/** The safe tree of a text, or null if it is past the limits. Without a base, references stay plain words. */
export const parseMarkdown = (
  markdown: string,
  base?: LinkBase,
): TextBlock[] | null =>
  withinLimits(() =>
    foldEmailTail(toBlocks(parseHtml(toHtml(markdown)), base)),
  );
