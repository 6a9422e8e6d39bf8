/** Elements inside each other. The HTML parser searches the open ones at every tag. */
export const MAX_TAG_DEPTH = 64;

/** Quotes, lists, tables and folds inside each other, counting the text itself. More leave no room on a phone. */
export const MAX_BLOCK_DEPTH = 16;

export const MAX_COLUMNS = 100;

/** Stops the parse of a text whose cost would outgrow its size. */
class TooComplexError extends Error {}

export function checkLimit(amount: number, limit: number) {
  if (amount > limit) throw new TooComplexError();
}

/** Gives a function that adds up costs, and stops the parse when they pass the limit. */
export function costCounter(limit: number) {
  let total = 0;
  return (cost: number) => checkLimit((total += cost), limit);
}

/** The result of a parse, or null if it met a limit. */
export function withinLimits<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof TooComplexError) return null;
    throw error;
  }
}
