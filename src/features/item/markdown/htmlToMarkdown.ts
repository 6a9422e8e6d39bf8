import { NodeHtmlMarkdown } from 'node-html-markdown';

/** More tags than this in one block are not converted. */
const MOST_TAGS = 1000;

const converter = new NodeHtmlMarkdown({
  emDelimiter: '*',
  // Text that spells a tag or an entity must not become one.
  textReplace: [[/[<&]/g, '\\$&']],
});

/** Null for HTML that is too large to convert. */
export const htmlToMarkdown = (html: string) =>
  html.split('<').length > MOST_TAGS ? null : converter.translate(html);
