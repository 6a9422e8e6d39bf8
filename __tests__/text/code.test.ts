import { colorLines, commentedLines, hunkLines } from '../../src/core/text';

const HUNK =
  '@@ -9,3 +10,4 @@ function renew() {\n a\r\n-b\n\\ No newline at end of file\n+c\n+\n d';

test('a hunk numbers each line on its own side', () => {
  expect(
    hunkLines(HUNK).map(line => [line.number, line.change, line.text]),
  ).toEqual([
    [10, 'none', 'a'],
    [10, 'removed', 'b'],
    [11, 'added', 'c'],
    [12, 'added', ''],
    [13, 'none', 'd'],
  ]);
});

test('the commented lines are the last of the new side, if all are there', () => {
  expect(commentedLines(HUNK, 1)).toEqual(['d']);
  expect(commentedLines(HUNK, 4)).toEqual(['a', 'c', '', 'd']);
  expect(commentedLines(HUNK, 5)).toBeUndefined();
});

test.each([
  'ts',
  'jsx',
  'python',
  'go',
  'rs',
  'java',
  'kt',
  'swift',
  'c',
  'rb',
])('%s has colours', language => {
  expect(colorLines(['return "a"'], language)).toEqual([
    [
      { text: 'return', role: 'keyword' },
      { text: ' ' },
      { text: '"a"', role: 'string' },
    ],
  ]);
});

test('unknown languages and very long code stay plain', () => {
  expect(colorLines(['return'], 'constructor')).toBeUndefined();
  expect(colorLines(['"a"'], 'text')).toBeUndefined();
  expect(colorLines(Array(2000).fill('return'), 'js')).toBeUndefined();
});
