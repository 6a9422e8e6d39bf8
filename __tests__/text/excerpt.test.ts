import { excerptOf } from '../../src/core/text';

test.each([
  ['**Ship** it &amp; go :tada:', 'Ship it & go 🎉'],
  ['<!-- template -->\n# Title\n\n- a\n- b', 'Title a b'],
  ['> Is it ready?\n\nYes, today.', 'Yes, today.'],
  ['> [!NOTE]\n> Read this.\n\nThen this.', 'Read this. Then this.'],
  ['<table><td>TOTAL<td>30<td>10<sup>6</sup></table>', 'TOTAL 30 10⁶'],
  ['Yes.\n\nOn 4 Jan 2027, octocat wrote:\n> Ready?', 'Yes.'],
  ['> Only a quote', 'Only a quote'],
])('the excerpt of %j is %j', (text, expected) => {
  expect(excerptOf(text)).toBe(expected);
});

test('an excerpt has at most 160 characters, and splits none', () => {
  expect(excerptOf('🎉'.repeat(160))).toBe('🎉'.repeat(160));
  expect(excerptOf('🎉'.repeat(161))).toBe(`${'🎉'.repeat(159)}…`);
});
