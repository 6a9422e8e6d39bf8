export interface Difference<T> {
  gone: ReadonlySet<T>;
  come: readonly T[];
}

/** Compares by identity. It skips what both lists start and end with, which is nearly all after one change. */
export function difference<T>(
  before: readonly T[],
  after: readonly T[],
): Difference<T> {
  if (before === after) return { gone: new Set(), come: [] };
  let [start, oldEnd, newEnd] = [0, before.length, after.length];
  while (start < oldEnd && before[start] === after[start]) {
    start++;
  }
  while (
    start < oldEnd &&
    start < newEnd &&
    before[oldEnd - 1] === after[newEnd - 1]
  ) {
    oldEnd--;
    newEnd--;
  }
  const gone = new Set(before.slice(start, oldEnd));
  const middle = after.slice(start, newEnd);
  const come = gone.size ? middle.filter(entry => !gone.delete(entry)) : middle;
  return { gone, come };
}
