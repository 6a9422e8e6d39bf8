import { fireEvent, render, screen } from '@testing-library/react-native';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import * as fc from 'fast-check';
import { PAGE_VIEWS } from '../../src/core/text/firstPages';
import { MAX_BLOCK_DEPTH } from '../../src/core/text/limits';
import { DiffHunk } from '../../src/features/item/markdown';
import { colorsFor, syntaxColors } from '../../src/shared/theme';
import { MARKS } from '../text/hostileTexts';
import { openItem, openURL, show, shownText } from './markdownSetup';

const PLAIN = /shown as written/;
const viewsIn = json => JSON.stringify(json).match(/"type":/g).length;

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
    '<!-- one\n\ntwo -->\nKept <!-- three -->text\n\n<!-- four -->\n**too**',
    'Kept text|too',
  ],
  ['a comment in code', '```\n<!-- x -->\n```', '<!-- x -->'],
  ['lists', '3. a\n4. b\n   - c', '3.|a|4.|b|•|c'],
  ['tables', '| a | b |\n|--|--|\n| **c** | d<br>e |', 'a|b|c|d\ne'],
  [
    'inline HTML',
    'x <b>a</b> <sub>*b*</sub> <kbd>c</kbd> <i>d',
    'x a b \u202fc\u202f d',
  ],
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
  ['callouts', '> [!TIP]\n> Run it twice.', 'Tip|Run it twice.'],
  ['videos', '![](https://b.test/a.mp4)', 'Video|Tap to watch on b.test'],
  [
    'e-mail',
    'Yes.\n\nOn 4 Jan 2027, octocat wrote:\n> Ready?',
    'Yes.|Quoted e-mail',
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

describe('code', () => {
  const light = colorsFor('light', 'blue');

  test('a suggestion is a diff against the lines that it replaces', async () => {
    await show('```suggestion\nconst a = 2;\n```', {
      originalLines: ['let a = 1;'],
      path: 'src/a.ts',
    });
    expect(shownText()).toBe('Suggested change|- let a = 1;|+ const a = 2;');
    expect(screen.getByText('const')).toHaveStyle({
      color: syntaxColors.light.keyword,
    });
  });

  test('an empty suggestion says that it removes the lines', async () => {
    await show('```suggestion\n```');
    expect(shownText()).toBe('Suggested change: remove these lines');
  });

  test('a diff tints its lines', async () => {
    await show('```diff\n-a\n+b\n```');
    expect(screen.getByText('-a')).toHaveStyle({
      backgroundColor: light.dangerTint,
    });
    expect(screen.getByText('+b')).toHaveStyle({
      backgroundColor: light.successTint,
    });
  });

  test('a hunk shows its last lines, numbered', async () => {
    await render(
      <DiffHunk
        hunk={'@@ -8,3 +8,3 @@\n a\n b\n-c\n+d'}
        path="a.py"
        lineCount={3}
      />,
    );
    expect(shownText()).toBe(' 9   b|10 - c|10 + d');
  });

  test.each(['light', 'dark'])(
    '%s syntax colours keep a contrast of 4.5',
    scheme => {
      extend([a11y]);
      const { inset, successTint, dangerTint } = colorsFor(scheme, 'blue');
      const ratios = Object.values(syntaxColors[scheme]).flatMap(ink =>
        [inset, successTint, dangerTint].map(ground =>
          colord(ink).contrast(ground),
        ),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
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

  test.each(['*a ', '_a ', '[', '[a]('])(
    'is whole if it repeats %j',
    async unit => {
      const source = `${filled(unit)}a`;
      await show(source);
      expect(shownText().replaceAll('|', '')).toBe(source);
    },
  );

  test.each([
    '`a` ',
    '- a\n',
    '@a ',
    '<p>a</p>\n\n',
    '|a|\n|-|\n',
    '![](a)',
    '<details open>a</details>',
  ])('is drawn a page at a time if it repeats %j', async unit => {
    await show(filled(unit));
    expect(screen.getByText('Show more of this text')).toBeTruthy();
    expect(viewsIn(screen.toJSON())).toBeLessThan(2 * PAGE_VIEWS);
  });

  test.each([
    ['a line of a pasted log\n', '\n'],
    ['word ', ''],
    ['🎉', ''],
  ])(
    'is cut into short texts, losing nothing, if it repeats %j',
    async (unit, cut) => {
      const source = `a${filled(unit)}a`;
      await show(source);
      const texts = shownText().split('|');
      expect(texts.join(cut)).toBe(source);
      for (const text of texts.slice(1)) {
        expect(text.startsWith(unit)).toBe(true);
      }
      expect(Math.max(...texts.map(text => text.length))).toBeLessThan(7000);
    },
  );

  test('shows the rest when asked', async () => {
    await show(`${'a\n\n'.repeat(2000)}The end`);
    expect(screen.queryByText('The end')).toBeNull();
    await fireEvent.press(screen.getByText('Show more of this text'));
    expect(shownText().endsWith('a|The end')).toBe(true);
  });

  test.each(['>', '- ', '<b>', '<div>'])(
    'is plain and whole if it repeats %j',
    async unit => {
      const source = `${filled(unit)}a`;
      await show(source);
      expect(screen.getByText(PLAIN)).toBeTruthy();
      expect(shownText().replaceAll('|', '').endsWith(source)).toBe(true);
    },
  );
});

test('nesting is formatted up to the limit', async () => {
  await show(`${'>'.repeat(MAX_BLOCK_DEPTH - 1)} a`);
  expect(shownText()).toBe('a');
  await show(`${'>'.repeat(MAX_BLOCK_DEPTH)} a`);
  expect(screen.getByText(PLAIN)).toBeTruthy();
});

test('no mixture of marks throws or leaves text outside a Text', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...MARKS), { maxLength: 20, size: 'max' }),
      async parts => {
        const { unmount } = await show(parts.join(''));
        shownText();
        await unmount();
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
