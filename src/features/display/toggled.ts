/** The list with the value at its end, or without it. */
export const toggled = <T>(
  list: readonly T[],
  value: T,
  present: boolean,
): T[] => [
  ...list.filter(other => other !== value),
  ...(present ? [value] : []),
];
