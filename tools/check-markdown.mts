/**
 * Compares the words that the app shows with those of GitHub's own examples.
 *
 *   npm run check:markdown -- cmark-gfm/test/spec.txt cmark-gfm/test/extensions.txt
 */
import { readFileSync } from 'node:fs';
import { parse, type DefaultTreeAdapterTypes } from 'parse5';
import { parseMarkdown } from '../src/core/text';
import { textOf } from '../src/core/text/contents';

const EXAMPLE = /^`{32} example.*\n([^]*?)^\.\n([^]*?)^`{32}$/gm;
const SEPARATES_WORDS = /^(p|div|h\d|li|[uo]l|t[dh]|pre|blockquote|[bh]r)$/;

/** What a browser shows, with each image's description. */
function shownBy(node: DefaultTreeAdapterTypes.Node): string {
  if ('value' in node) return node.value;
  if (node.nodeName === 'img') {
    return node.attrs.find(({ name }) => name === 'alt')?.value ?? '';
  }
  const text =
    'childNodes' in node ? node.childNodes.map(shownBy).join('') : '';
  return SEPARATES_WORDS.test(node.nodeName) ? ` ${text} ` : text;
}

/** The website always applies this filter, and most examples are written without it. */
const filterTags = (html: string) =>
  html.replace(/<(?=\/?(?:script|style|textarea)\b)/g, '&lt;');

const words = (text: string) => text.trim().split(/\s+/).join(' ');

for (const file of process.argv.slice(2)) {
  const source = readFileSync(file, 'utf8').replaceAll('→', '\t');
  const examples = [...source.matchAll(EXAMPLE)]
    .filter(([, , html]) => html?.trim() !== '<IGNORE>')
    .map(([, markdown = '', html = '']) => ({
      markdown,
      expected: words(shownBy(parse(filterTags(html)))),
      shown: words(textOf(parseMarkdown(markdown) ?? [])),
    }));
  const different = examples.filter(
    ({ expected, shown }) => expected !== shown,
  );
  different.forEach(example => console.log(example));
  console.log(
    `${file}: ${examples.length - different.length} of ${examples.length} show the same words`,
  );
}
