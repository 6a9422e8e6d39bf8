import type { SpanStyle } from './tree';

const words = (list: string) => list.split(' ');

const tagsByStyle: [SpanStyle, string][] = [
  ['bold', 'b strong mark dt th'],
  ['italic', 'i em cite dfn var'],
  ['strike', 's del strike'],
  ['underline', 'ins u'],
  ['code', 'code samp tt'],
  ['key', 'kbd'],
  ['small', 'small sub sup'],
];

export const STYLE_TAGS = new Map(
  tagsByStyle.flatMap(([style, tags]) =>
    words(tags).map(tag => [tag, style] as const),
  ),
);

/** These start a new paragraph, and draw nothing themselves. */
export const PARAGRAPH_TAGS = new Set([
  ...words('p div h1 h2 h3 h4 h5 h6 li dl dt dd caption summary center'),
  ...words('section article aside header footer nav figure figcaption'),
]);

/** The allow-list. Of any other tag, only the text inside is kept. */
export const KNOWN_TAGS = new Set([
  ...STYLE_TAGS.keys(),
  ...PARAGRAPH_TAGS,
  ...words(
    'a br wbr hr img q span video source pre blockquote ul ol details table thead tbody tfoot tr td',
  ),
]);
