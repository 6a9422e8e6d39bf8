export interface DiffLine {
  change: 'added' | 'removed' | 'none' | 'header';
  text: string;
  /** In the new file, or in the old one for a removed line. */
  number?: number;
}

const CHANGES: Record<string, DiffLine['change']> = {
  '+': 'added',
  '-': 'removed',
  '@': 'header',
};

const HUNK_HEADER = /^@@ -(\d+)(?:,\d+)? \+(\d+)/;

const changeOf = (line: string) => CHANGES[line.charAt(0)] ?? 'none';

/** The lines of a `diff` code block. They keep their signs, since people align other text with them. */
export const diffBlockLines = (lines: readonly string[]): DiffLine[] =>
  lines.map(text => ({ change: changeOf(text), text }));

/** The numbered lines of code in a review comment's diff hunk, without their signs. */
export function hunkLines(hunk: string): DiffLine[] {
  const lines: DiffLine[] = [];
  let oldNumber = 1;
  let newNumber = 1;
  for (const line of hunk.split(/\r?\n/)) {
    const header = HUNK_HEADER.exec(line);
    if (header) {
      oldNumber = Number(header[1]);
      newNumber = Number(header[2]);
    } else if (/^[ +-]/.test(line)) {
      const change = changeOf(line);
      const number = change === 'removed' ? oldNumber : newNumber;
      lines.push({ change, text: line.slice(1), number });
      if (change !== 'added') oldNumber++;
      if (change !== 'removed') newNumber++;
    }
  }
  return lines;
}

/** The last lines of a hunk, under a header that keeps their numbers. */
export function hunkTail(hunk: string, count: number) {
  const [header = '', ...lines] = hunk.split(/\r?\n/);
  const [, oldStart = 1, newStart = 1] = HUNK_HEADER.exec(header) ?? [];
  const cut = lines.splice(0, lines.length - count);
  if (cut.length === 0) return hunk;
  const startOf = (start: string | number, side: RegExp) =>
    Number(start) + cut.filter(line => side.test(line)).length;
  return [
    `@@ -${startOf(oldStart, /^[ -]/)} +${startOf(newStart, /^[ +]/)} @@`,
    ...lines,
  ].join('\n');
}

/** The lines that a review comment is about, which end its hunk. Undefined if the hunk holds fewer. */
export function commentedLines(hunk: string, count: number) {
  const lines = hunkLines(hunk).filter(line => line.change !== 'removed');
  return count > 0 && count <= lines.length
    ? lines.slice(-count).map(line => line.text)
    : undefined;
}

export const suggestionLines = (
  original: readonly string[],
  suggested: readonly string[],
): DiffLine[] => [
  ...original.map(text => ({ change: 'removed' as const, text })),
  ...suggested.map(text => ({ change: 'added' as const, text })),
];
