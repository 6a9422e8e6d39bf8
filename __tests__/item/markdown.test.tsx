import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Image, Linking } from 'react-native';
import { LIMITS } from '../../src/features/item/markdown/limits';
import { Markdown } from '../../src/features/item/markdown/Markdown';
import { OriginContext } from '../../src/features/item/markdown/origin';
import { OpenItemContext } from '../../src/shared/navigation';
import { TrackerContext } from '../../src/shared/tracker';
import { ToastProvider } from '../../src/shared/ui';

const origin = {
  serverId: 's',
  webBase: 'https://git.test',
  repoName: 'acme/app',
  pageUrl: 'https://git.test/acme/app/pull/5',
};
const synced = {
  key: 's/I_7',
  server: { id: 's', webBase: origin.webBase },
  repo: { fullName: 'Acme/App' },
  row: { number: 7 },
};
const tracker = { snapshot: () => ({ items: { pr: [], issue: [synced] } }) };
const openItem = jest.fn();
const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
const PLAIN = /shown as written/;

const show = (source: string) =>
  render(
    <QueryClientProvider client={new QueryClient()}>
      <TrackerContext value={tracker}>
        <ToastProvider>
          <OpenItemContext value={openItem}>
            <OriginContext value={origin}>
              <Markdown source={source} />
            </OriginContext>
          </OpenItemContext>
        </ToastProvider>
      </TrackerContext>
    </QueryClientProvider>,
  );

/** Also fails on text outside a Text, which crashes a phone. */
function textOf(node, inText = false) {
  if (typeof node === 'string') {
    expect(inText).toBe(true);
    return node;
  }
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  const isText = inText || node?.type === 'Text';
  return children
    .map(child => textOf(child, isText))
    .filter(Boolean)
    .join(isText ? '' : '|');
}
const shownText = () => textOf(screen.toJSON());

beforeEach(() => jest.clearAllMocks());

test.each([
  ['emphasis', '**a *b*** ~~c~~ `d`', 'a b c d'],
  ['line breaks', 'a\r\nb<br>c', 'a\nb\nc'],
  [
    'entities',
    'a &amp; b &lt;c&gt; ?x&copy=1 `&amp;` \\*',
    'a & b <c> ?x&copy=1 &amp; *',
  ],
  [
    'emoji',
    ':tada: :white_check_mark: :nope: `:tada:` 10:30:45',
    '🎉 ✅ :nope: :tada: 10:30:45',
  ],
  [
    'HTML comments',
    '<!-- one\n\ntwo -->\nKept <!-- three -->text\n\n<!-- four -->**too**',
    'Kept text|too',
  ],
  ['a comment in code', '```\n<!-- x -->\n```', '<!-- x -->'],
  ['lists', '3. a\n4. b\n   - c', '3.|a|4.|b|•|c'],
  ['tables', '| a | b |\n|--|--|\n| **c** | d<br>e |', 'a|b|c|d\ne'],
  ['inline HTML', 'x <b>a</b> <sub>*b*</sub> <kbd>c</kbd> <i>d', 'x a b c d'],
  [
    'HTML blocks',
    '<h2>T</h2>\n<ul>\n<li>a <code>b</code></li>\n<li>&lt;img&gt; *c*</li>\n</ul>',
    'T|•|a b|•|<img> *c*',
  ],
  [
    'HTML tables',
    '<table><tr><th>a</th><th>b</th></tr><tr><td>c</td><td>d</td></tr></table>',
    'a|b|c|d',
  ],
  [
    'other tags as text',
    '<script>alert(1)</script>\n\nList<T>',
    '<script>alert(1)</script>|List<T>',
  ],
  ['nothing', ' \n', ''],
])('shows %s', async (_, source, expected) => {
  await show(source);
  expect(shownText()).toBe(expected);
});

test.each(['- [x] a\n- [ ] b', '- [x] a\n\n- [ ] b'])(
  'draws task boxes in %j',
  async source => {
    await show(source);
    expect(shownText()).toBe('a|b');
    expect(
      screen.getAllByRole('img').map(box => box.props['aria-label']),
    ).toEqual(['Done', 'To do']);
  },
);

test('details open on a tap, one level at a time', async () => {
  await show(
    '<br/>\n<details>\n<summary><b>Outer</b></summary>\n\n**a**\n\n<details>\n\nb\n</details>\n</details>\n\nafter',
  );
  expect(shownText()).toBe('Outer|after');
  await fireEvent.press(screen.getByRole('button', { name: 'Outer' }));
  expect(shownText()).toBe('Outer|a|Details|after');
  await fireEvent.press(screen.getByRole('button', { name: 'Details' }));
  expect(shownText()).toBe('Outer|a|Details|b|after');
});

test.each([
  ['hi @octo-cat.', '@octo-cat', 'https://git.test/octo-cat'],
  ['(@acme/core)', '@acme/core', 'https://git.test/orgs/acme/teams/core'],
  ['Fixes #12', '#12', 'https://git.test/acme/app/issues/12'],
  [
    'see acme/lib.js#7',
    'acme/lib.js#7',
    'https://git.test/acme/lib.js/issues/7',
  ],
  ['[a](../blob/main/A.md)', 'a', 'https://git.test/acme/app/blob/main/A.md'],
  ['[a](/acme/lib)', 'a', 'https://git.test/acme/lib'],
  [
    '[a](#issuecomment-1)',
    'a',
    'https://git.test/acme/app/pull/5#issuecomment-1',
  ],
  ['[a][x]\n\n[x]: //b.test/c', 'a', 'https://b.test/c'],
  ['[#7 **@me**](https://b.test/)', '#7 @me', 'https://b.test/'],
  [
    'x <a href="https://b.test/?a=1&amp;b=2">a</a>',
    'a',
    'https://b.test/?a=1&b=2',
  ],
  ['at https://b.test/a_b.', 'https://b.test/a_b', 'https://b.test/a_b'],
  [
    '[![CI](https://b.test/ci.svg)](https://b.test/run)',
    'CI',
    'https://b.test/run',
  ],
])('%j links to the web', async (source, name, url) => {
  await show(source);
  expect(screen.getAllByRole('link')).toHaveLength(1);
  await fireEvent.press(screen.getByRole('link', { name }));
  expect(openURL.mock.calls).toEqual([[url]]);
});

test.each(['#7', 'https://git.test/acme/app/issues/7'])(
  '%s opens the synced item in the app',
  async source => {
    await show(source);
    await fireEvent.press(screen.getByRole('link'));
    expect(openItem.mock.calls).toEqual([['s/I_7']]);
    expect(openURL).not.toHaveBeenCalled();
  },
);

test.each([
  ...[
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    'prtracker://item/s/I_7',
    'file:///a',
    'tel:1',
  ].flatMap(url => [`[a](${url})`, `x <a href="${url}">a</a>`, `![a](${url})`]),
  'me@b.test',
  '`@me #7`',
  'a#7 #7b C#',
])('%j holds nothing to tap', async source => {
  await show(source);
  expect(shownText()).not.toBe('');
  expect([
    ...screen.queryAllByRole('link'),
    ...screen.queryAllByRole('button'),
  ]).toEqual([]);
});

test.each([
  '![Shot](https://b.test/a.png)',
  '<img width="9" alt="Shot" src="https://b.test/a.png" />',
])('%s loads only when tapped', async source => {
  const getSize = jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, done) => done(4, 3));
  await show(source);
  expect(JSON.stringify(screen.toJSON())).not.toContain('a.png');
  expect(getSize).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByText('Tap to load from b.test'));
  await screen.findByRole('link', { name: 'Shot' });
  expect(JSON.stringify(screen.toJSON())).toContain('https://b.test/a.png');
});

test('an image that fails opens on the web instead', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, _done, fail) => fail(new Error('404')));
  await show('![](https://b.test/a.png)');
  await fireEvent.press(screen.getByRole('button'));
  await fireEvent.press(await screen.findByText(/Could not load/));
  expect(openURL).toHaveBeenCalledWith('https://b.test/a.png');
});

describe('a body of the greatest size', () => {
  const filled = (unit: string) =>
    unit.repeat(Math.floor(65_536 / unit.length));

  test.each([
    `${'A sentence of ordinary length. '.repeat(9)}With **bold** and a [link](https://b.test).\n\n`,
    '    a *log* line [1] <x>\n',
  ])('is formatted if it is ordinary: %j', async unit => {
    await show(filled(unit));
    expect(screen.queryByText(PLAIN)).toBeNull();
    expect(shownText().length).toBeGreaterThan(40_000);
  });

  test.each([
    '>',
    '- ',
    '*a ',
    '_a ',
    '[',
    '[a](',
    '`a``',
    '- a\n',
    '@a ',
    '<b>',
    '<div>',
    '<p>a</p>\n\n',
    '|a|\n|-|\n',
  ])('is plain and whole if it repeats %j', async unit => {
    const source = `${filled(unit)}a`;
    await show(source);
    expect(screen.getByText(PLAIN)).toBeTruthy();
    expect(shownText().endsWith(source)).toBe(true);
  });
});

test('nesting is formatted up to the limit', async () => {
  await show(`${'>'.repeat(LIMITS.depth - 1)} a`);
  expect(shownText()).toBe('a');
  await show(`${'>'.repeat(LIMITS.depth)} a`);
  expect(screen.getByText(PLAIN)).toBeTruthy();
});

test('no mixture of marks throws or leaves text outside a Text', async () => {
  const marks = [
    '\n',
    '\n\n',
    ' ',
    'a',
    '*',
    '**',
    '`',
    '```',
    '> ',
    '- ',
    '- [ ] ',
    '1. ',
    '# ',
    '|',
    '|-|\n',
    '\\',
    '[',
    '](u)',
    '![a](u)',
    '<br>',
    '<b>',
    '</b>',
    '<p>',
    '<img>',
    '<details open>',
    '</details>',
    '<summary>',
    '<table>',
    '<!--',
    '-->',
    '@a',
    '#1',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...marks), { maxLength: 20, size: 'max' }),
      async parts => {
        const { unmount } = await show(parts.join(''));
        shownText();
        await unmount();
      },
    ),
    { numRuns: 500 },
  );
});
