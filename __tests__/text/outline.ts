import { parseMarkdown } from '../../src/core/text';

export const base = {
  webBase: 'https://git.test',
  repoName: 'acme/app',
  pageUrl: 'https://git.test/acme/app/pull/5',
};

export const parse = (markdown: string) => parseMarkdown(markdown, base);

const spanOutline = span =>
  span.type === 'image'
    ? `${span.small ? 'badge' : 'image'}(${span.alt})`
    : span.styles.reduceRight((text, style) => `${style}(${text})`, span.text);

const cellOutline = ({ kind, blocks, columnSpan }) => [
  kind === 'continued' ? '^' : single(blocks),
  ...Array(columnSpan - 1).fill('<'),
];

const single = blocks =>
  blocks.length > 1
    ? blocks.map(blockOutline)
    : (blocks.map(blockOutline)[0] ?? '');

function blockOutline(block) {
  switch (block.type) {
    case 'paragraph':
      return block.spans.map(spanOutline).join('');
    case 'code':
      return { [block.language || 'code']: block.lines.join('\n') };
    case 'quote':
      return { [block.callout ?? 'quote']: single(block.blocks) };
    case 'list':
      return { list: block.items.map(item => single(item.blocks)) };
    case 'table':
      return { table: block.rows.map(row => row.flatMap(cellOutline)) };
    case 'fold':
      return {
        fold: block.summary.map(spanOutline).join('') || block.id,
        holds: single(block.blocks),
      };
    case 'video':
      return { video: block.href };
    case 'rule':
      return '---';
  }
}

/** A text's tree in short. In a table, `<` and `^` point to the cell that spans that place. */
export const outline = (markdown: string) => parse(markdown).map(blockOutline);
