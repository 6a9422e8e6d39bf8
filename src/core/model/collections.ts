export const present = <T>(
  list: readonly (T | null | undefined)[] | null | undefined,
) => (list ?? []).filter(entry => entry !== null && entry !== undefined);

/** Lets an empty list or record be left out of what is stored. */
export const unlessEmpty = <T extends object>(value: T) =>
  Object.keys(value).length > 0 ? value : undefined;

/** The earlier list if it has the same entries, so that those who compare by identity can rest. */
export const keepIfSame = <T>(earlier: readonly T[], next: readonly T[]) =>
  earlier.length === next.length &&
  earlier.every((entry, index) => entry === next[index])
    ? earlier
    : next;

/** The largest of any number of values, where spreading them into `Math.max` would overflow the stack. */
export const largest = (values: readonly number[], least = 0) =>
  values.reduce((a, b) => Math.max(a, b), least);

export const sameJson = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);
