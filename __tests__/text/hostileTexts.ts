export const MAX_BODY_LENGTH = 65_536;

const fill = (unit: string, length: number) =>
  unit.repeat(Math.floor(length / unit.length));

function numbered(unit: (id: string) => string, length: number) {
  const count = Math.floor(length / unit('000').length);
  return Array.from({ length: count }, (_, index) =>
    unit(index.toString(36).padStart(3, '0')),
  ).join('');
}

const REPEATED = [
  ...['*a ', '_a ', '~a ', '*a* ', '**a*', '[', '![', '[a](', '[a](<', '[]('],
  ...['`a``', '\\', '&', '&#', '&amp;', '<', '<a', '<a b="', 'a <!--', 'a <?'],
  ...['>', '> a\n', '- ', '- a\n', '- [ ] a\n', '# a\n', 'a\n', 'a\n\n', ' '],
  ...[
    '***\n',
    '```\n',
    '|a|\n|-|\n',
    '|a|\n|-|\n\n',
    '[^a]: ',
    '[^a]',
    '[a]: ',
  ],
  ...['@a ', '@a', '#1 ', 'a/', 'a-', 'a.', ':a', ':+1:', 'abc1234 ', '1'],
  ...['www.', 'www.a.bc ', 'http://', 'a://', 'http://a.b ', 'a@b.', '\n'],
  ...['<b>', '<div>', '<x>', '</p>', '<p>a', '<table>', '<table><td>', '<li>'],
  ...['<details open>', '<details>a</details>', '<sup>', '<a><p>', '![](a)'],
];

/** Texts built to make a parser slow, deep or large. Each is about as long as asked. */
export const hostileTexts: Record<string, (length: number) => string> = {
  ...Object.fromEntries(
    REPEATED.map(unit => [
      `${JSON.stringify(unit)} repeated`,
      (length: number) => `${fill(unit, length)}a`,
    ]),
  ),
  'nested emphasis': n => fill('*a ', n / 2) + fill('a* ', n / 2),
  'nested brackets': n => `${fill('[', n / 2)}a${fill(']', n / 2)}`,
  'nested images': n => `${fill('![', n / 3)}a${fill('](a)', (n * 2) / 3)}`,
  'unclosed tags that differ': n => numbered(id => `<b id=${id}>`, n),
  'unclosed tags, then paragraphs': n =>
    `<p>${numbered(id => `<b id=${id}>`, 500)}${fill('<p>a', n - 500)}`,
  'an unclosed long link, then paragraphs': n =>
    `<p><a href="/${fill('a', n / 2)}">${fill('<p>a', n / 2)}`,
  'stray end tags, deep down': n => fill('<div>', 300) + fill('</li>', n - 300),
  'text that falls out of a table': n => `<table>${fill('a<br>', n)}`,
  'many attributes': n => `<div ${numbered(id => `a${id} `, n)}>`,
  'many attributes in a line': n => `a <b ${fill('a ', n)}`,
  'a long address used often': n =>
    `[a]: /${fill('a', n / 2)}\n\n${fill('[a] ', n / 2)}`,
  'a long link with many spans': n =>
    `[${fill('*a* ', n / 2)}](/${fill('a', n / 2)})`,
  'a long host': n => `http://${fill('é.', n)}`,
  'a long path': n => `http://a.b/${fill('(a', n)}`,
  'many footnotes': n => numbered(id => `[^${id}]\n\n[^${id}]: a\n\n`, n),
  'many images': n => numbered(id => `![](/${id})`, n),
  'short rows under a wide heading': n =>
    `${fill('|a', 200)}\n${fill('|-', 200)}\n${fill('a\n', n - 400)}`,
  'a very wide table': n => `${fill('|a', n / 2)}\n${fill('|-', n / 2)}`,
  'a very long table': n => `|a|b|\n|-|-|\n${fill('|a|b|\n', n)}`,
  'huge column spans': n => `<table>${fill('<tr><td colspan=999><td>a', n)}`,
  'huge row spans': n =>
    `<table>${fill('<td rowspan=999>', 1500)}${fill('<tr>', n - 1500)}`,
  'code in a language': n => `\`\`\`tsx\n${fill('<a /`${"', n)}`,
  'lines of code': n => `\`\`\`tsx\n${fill(`${fill('<a', 100)}\n`, n)}`,
  'blocks of code': n => fill(`\`\`\`tsx\n${fill('<a(/', 9000)}\n\`\`\`\n`, n),
};

/** Pieces to mix at random. */
export const MARKS = [
  ...[
    '\n',
    '\n\n',
    ' ',
    '    ',
    '\t',
    'a',
    '🎉',
    '"',
    '\\',
    '\0',
    '&#0;',
    '/*',
  ],
  ...['*', '**', '_', '~', '~~', '`', '```', '```js\n', '```suggestion\n'],
  ...['> ', '> [!TIP]\n', '- ', '- [ ] ', '1. ', '# ', '|', '|-|\n', '---'],
  ...['[', ']', '](u)', '](tel:1)', '![a](u)', '![](a.svg)', '[^a]', '[^a]: '],
  ...['@a', '#1', '3f9c2ab', ':x:', 'www.a.bc', 'https://a.b', '<!--', '-->'],
  ...['<img>', '<img src=data:a>', '<a href=/a>', '<video src=/a>', '<br>'],
  ...['<details open>', '<td rowspan=2>', '<td colspan=3>', '<col>', '<svg>'],
  ...'a b p li ul pre sup kbd table tr td caption details summary script x'
    .split(' ')
    .flatMap(tag => [`<${tag}>`, `</${tag}>`]),
];
