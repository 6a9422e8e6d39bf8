import { colorLines, commentedLines, hunkLines } from '../../src/core/text';
import { SECTION_LENGTH } from '../../src/core/text/syntax';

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

test('unknown languages stay plain', () => {
  expect(colorLines(['return'], 'constructor')).toBeUndefined();
  expect(colorLines(['"a"'], 'text')).toBeUndefined();
});

test('long code is coloured as its parts are, comments of many lines included', () => {
  const part = ['/*', ' return', '', ' if', '*/', 'const a = `', 'for', '`;'];
  expect(colorLines(Array(300).fill(part).flat(), 'js')).toEqual(
    Array(300).fill(colorLines(part, 'js')).flat(),
  );
});

test('a line that is too long for the tokenizer stays plain, and the next does not', () => {
  const text = 'if <'.repeat(SECTION_LENGTH);
  expect(colorLines([text, 'return'], 'js')).toEqual([
    [{ text }],
    [{ text: 'return', role: 'keyword' }],
  ]);
});
