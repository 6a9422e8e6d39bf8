import { once } from 'es-toolkit/function';
import createParser, { type MarkdownIt } from 'markdown-it';
import footnotes from 'markdown-it-footnote';
import { MAX_TAG_DEPTH } from './limits';
import { filterRawHtml } from './rawHtml';
import { tildes } from './tildes';
import { webLinks } from './webLinks';

/** Notes follow their text closely, so they need no links there and back. GitHub has no `^[inline notes]`. */
function plainFootnotes(parser: MarkdownIt) {
  parser.use(footnotes).disable('footnote_inline');
  parser.renderer.rules.footnote_anchor = () => '';
  parser.renderer.rules.footnote_ref = (tokens, index) =>
    `<sup>[${Number(tokens[index]?.meta?.id) + 1}]</sup>`;
}

const getParser = once(() =>
  createParser({
    html: true,
    linkify: true,
    breaks: true,
    // The parser drops what is deeper, so the HTML's limit must be met first.
    maxNesting: MAX_TAG_DEPTH,
  })
    .use(webLinks)
    .use(plainFootnotes)
    .use(tildes)
    .use(filterRawHtml),
);

/** GitHub-flavoured Markdown as HTML, which is not yet safe. */
export const toHtml = (markdown: string) =>
  // Two things can make far more HTML than was typed: the empty cells that
  // fill short rows, and a long address that is defined once and used often.
  getParser().render(markdown, {
    tableCellBudget: markdown.length / 4,
    referenceBudget: 10_000 + 2 * markdown.length,
  });
