import { findMentions } from '../../src/core/text';

test.each([
  '@bob',
  'Thanks, @BOB.',
  '(@bob) and **@bob**',
  '_@bob_',
  '请看@bob的评论',
  '> quoted\n\n@bob',
  '| a |\n|---|\n| @bob |',
  '<details><summary>More</summary>\n\n@bob\n</details>',
])('%j mentions bob', text => {
  expect(findMentions(text, ['bob'])).toEqual(['bob']);
});

test.each([
  '@bobby @bob-x @bob_acme @bob.com @bob/team',
  'ana@bob and ana@bob.test',
  '`@bob`\n\n    @bob\n\n```\n@bob\n```',
  '<code>@bob</code> <pre>@bob</pre>',
  '[@bob](https://b.test) https://b.test/@bob <a href="/x">@bob</a>',
  '<!-- @bob -->',
  'a <!-- @bob --> b',
  '> @bob said\nso, @bob',
  '<blockquote>@bob</blockquote>',
])('%j does not mention bob', text => {
  expect(findMentions(text, ['bob'])).toEqual([]);
});

test.each([
  ['> [!NOTE]\n> @bob, look', ['bob']],
  ['> > [!NOTE]\n> > @bob, look', []],
  ['- > @bob', []],
  ['<details><summary>@bob</summary></details>', ['bob']],
  ['<details><summary><a href="/a">@bob</a></summary></details>', []],
  ['[@bob](mailto:a)', []],
  ['@<!-- -->bob `@bob`', []],
])('%j mentions %j', (text, expected) => {
  expect(findMentions(text, ['bob'])).toEqual(expected);
});

test('names come back as they were given, and a team is not its organisation', () => {
  const names = ['Bob', 'acme', 'Acme/Core', 'acme/core-ui'];
  expect(findMentions('@bob @acme/core', names)).toEqual(['Bob', 'Acme/Core']);
});
