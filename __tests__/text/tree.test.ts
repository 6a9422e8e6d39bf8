import { spansOf } from '../../src/core/text/contents';
import { outline, parse } from './outline';

const UPLOAD =
  'https://git.test/user-attachments/assets/0a1b2c3d-1111-2222-3333-444455556666';

test.each([
  ['> [!TIP]\n> Run it twice.', [{ tip: 'Run it twice.' }]],
  ['> [!caution]\n>\n> - a', [{ caution: { list: ['a'] } }]],
  ['> [!TIP] on one line', [{ quote: '[!TIP] on one line' }]],
  ['> `[!TIP]`', [{ quote: 'code([!TIP])' }]],
  [
    'a[^n] b[^m] c[^n]\n\n[^m]: Two\n[^n]: One',
    ['asmall([1]) bsmall([2]) csmall([1])', '---', { list: ['One', 'Two'] }],
  ],
  ['match ^[a-z] here', ['match ^[a-z] here']],
  ['10<sup>6</sup> H<sub>2</sub>O 2<sup>n-1</sup>', ['10⁶ H₂O 2ⁿ⁻¹']],
  ['10<sup>1.5</sup> 10<sup>**6**</sup>', ['10^small(1.5) 10^small(bold(6))']],
  ['<sub>Posted by a bot</sub>', ['small(Posted by a bot)']],
  ['<kbd>Ctrl</kbd>+<kbd>C</kbd>', ['key(Ctrl)+key(C)']],
  ['~a~ ~~about ~5 s~~ ~~~b~~~', ['strike(a) strike(about ~5 s) ~~~b~~~']],
  ['~~https://b.test/a~~', ['strike(https://b.test/a)']],
  ['<q>a</q>', ['“a”']],
  ['<dl><dt>a<dd>b</dl><div>c</div><div>d</div>', ['bold(a)', 'b', 'c', 'd']],
  ['<ul><li>a</li><ul><li>b</ul></ul>', [{ list: [['a', { list: ['b'] }]] }]],
  ['<header>1</header><article>2</article>', ['1', '2']],
  ['(a+b)<sup>2.5</sup>', ['(a+b)^small(2.5)']],
  ['Ports: <none>, cp <from> <to>', ['Ports: <none>, cp <from> <to>']],
  ['git switch <branch>', ['git switch <branch>']],
  ['a <font color="red">b</font> <foo>c</foo>', ['a b c']],
  ['a <template> hides nothing', ['a <template> hides nothing']],
  ['<style>a{}</style>\n\n<col>\n\nb', ['<style>a{}</style>', 'b']],
  [`a\n\n${UPLOAD}`, ['a', { video: UPLOAD }]],
  ['![](/a.mov)', [{ video: 'https://git.test/a.mov' }]],
  ['<video src="/a" />\n\nb', [{ video: 'https://git.test/a' }, 'b']],
  ['<video><source src="/a"></video>', [{ video: 'https://git.test/a' }]],
  ['<img src="/a" alt="a" width="16"> ![b](/b.svg)', ['badge(a) badge(b)']],
  [`[![a](${UPLOAD})](/b) ![b](/b.png)`, ['image(a) image(b)']],
])('%j', (markdown, expected) => {
  expect(outline(markdown)).toEqual(expected);
});

test('a pasted stack trace is not taken for deep HTML', () => {
  const trace = 'at Object.<anonymous> (<unknown file>)\n'.repeat(200);
  expect(outline(trace)[0].match(/<anonymous>/g)).toHaveLength(200);
});

test.each(['<pre>%</pre>', '<pre><code>%</code></pre>'])(
  '%s keeps its text exactly',
  shape => {
    const code = 'def __init__():\n# :bug: @me\n\n    a  *b*';
    expect(outline(shape.replace('%', code))).toEqual([{ code }]);
  },
);

describe('tables', () => {
  test('cells on one line stay apart', () => {
    expect(
      outline(
        '<b>Coverage</b><table><tr><td>TOTAL</td><td>30</td><td>2</td></tr></table>',
      ),
    ).toEqual(['bold(Coverage)', { table: [['TOTAL', '30', '2']] }]);
  });

  test.each([
    [
      '<tr><td>a<td>b<td>c</tr>\n\n<tr><td colspan=2>d<td>e<br>f',
      'a,b,c/d,<,e\nf',
    ],
    ['<tr><td rowspan=2>a<td>b<tr><td>c<tr><td>d<td>e', 'a,b/^,c/d,e'],
    ['<tr><td>a<td>b<td rowspan=9>c<tr><td>d', 'a,b,c/d,,^'],
    ['<tr><td>a<td rowspan=2>b<td>c<tr><td colspan=3>d<td>e', 'a,b,c/d,^,e'],
    ['<tr><td colspan="100%">a<tr><td>b<td>c', 'a,</b,c'],
    ['<tr><td>a<tr><td>b<td colspan=-1>c', 'a,/b,c'],
    ['<tfoot><td>c<tbody><td>b<thead><td rowspan=3>a', 'a/b/c'],
  ])('%j puts each value in its column', (rows, expected) => {
    expect(outline(`<table>${rows}</table>`)).toEqual([
      { table: expected.split('/').map(row => row.split(',')) },
    ]);
  });

  test('cells hold blocks and images, and a caption comes first', () => {
    expect(
      outline(
        '<table><caption>T</caption><td>\n\n```js\na\n```\n<td><img src="/a" alt="b"></table>',
      ),
    ).toEqual(['T', { table: [[{ js: 'a' }, 'image(b)']] }]);
  });

  test('columns keep their alignment', () => {
    const [{ rows }] = parse('|a|b|c|\n|-|:-:|-:|');
    expect(rows[0].map(cell => cell.blocks[0].align)).toEqual([
      undefined,
      'center',
      'right',
    ]);
  });
});

describe('links', () => {
  const COMMIT = '3f9c2ab47d1e08b6c5a4f3e2d1c0b9a897867564';
  const linksOf = (markdown: string) =>
    spansOf(parse(markdown))
      .filter(span => span.href)
      .map(span => [span.text, span.href.replace('https://git.test', '')]);

  test.each([
    ['See GH-7.', 'GH-7', '/acme/app/issues/7'],
    [`Fixed in ${COMMIT}.`, '3f9c2ab', `/acme/app/commit/${COMMIT}`],
    ['(3f9c2ab)', '3f9c2ab', '/acme/app/commit/3f9c2ab'],
    ['acme/lib@3f9c2ab', 'acme/lib@3f9c2ab', '/acme/lib/commit/3f9c2ab'],
    ['https://git.test/acme/app/pull/9', '#9', '/acme/app/pull/9'],
    ['https://git.test/acme/lib/issues/9', 'acme/lib#9', '/acme/lib/issues/9'],
    ['at www.b.test/a.', 'www.b.test/a', 'http://www.b.test/a'],
    [
      'https://b.test/:bug:/x',
      'https://b.test/:bug:/x',
      'https://b.test/:bug:/x',
    ],
    ['<details>\n\n[a][r]\n</details>\n\n[r]: /b', 'a', '/b'],
  ])('%j is a link', (markdown, text, address) => {
    expect(linksOf(markdown)).toEqual([[text, address]]);
  });

  test.each([
    '1234567 defaced #a1b2c3d4 0x3f9c2ab4 app.3f9c2ab4.js `3f9c2ab`',
    '0a1b2c3d-1111-2222-3333-44445555666a',
    'HIGH-7 README.md setup.py',
    '<a href=" JaVa\tScript:a()" onclick="a()">a</a> <data:text/html,a>',
    '<video src="file:///a">a</video> <iframe src="/a"></iframe>',
  ])('%j holds no link', markdown => {
    expect(JSON.stringify(parse(markdown))).not.toContain('"href"');
  });
});

describe('a reply by e-mail', () => {
  const said = 'On Mon, 4 Jan 2027 at 10:00, octocat ***@***.***>\nwrote:';

  test.each([
    `${said}\n\n> Ready?`,
    `${said}\n> Ready?\n\n-- \nA signature`,
    '> Ready?\n> —\n> Reply to this email directly, or unsubscribe.',
    '________________\nFrom: octocat <a@b.test>\nSent: Monday\n\nReady?',
  ])('folds the tail %j', tail => {
    const shown = outline(`Yes.\n\n${tail}`);
    expect(shown).toMatchObject(['Yes.', { fold: 'email' }]);
    expect(JSON.stringify(shown[1])).toContain('Ready?');
  });

  test.each([
    `Hello.\n\n${said}\n> Ready?\n\nYes.`,
    `${said}\n> Ready?`,
    'The manual says:\n\n> Run it twice.',
  ])('leaves %j unfolded', markdown => {
    expect(parse(markdown).map(block => block.type)).not.toContain('fold');
  });
});
