/** Logic with a third value: `undefined` stands for "either answer is right". */

export const either = (a, b) => (a === b ? a : undefined);

export const not = value => (value === undefined ? undefined : !value);

export function all(...values) {
  if (values.includes(false)) return false;
  return values.includes(undefined) ? undefined : true;
}

export const any = (...values) => not(all(...values.map(not)));

export function when(condition, then, otherwise) {
  if (condition === undefined) return either(then, otherwise);
  return condition ? then : otherwise;
}

/** False stays false, and true is no longer certain. */
export const perhaps = value => all(value, undefined);
