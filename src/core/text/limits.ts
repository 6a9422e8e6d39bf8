/** Elements inside each other. The HTML parser searches the open ones at every tag. */
export const MAX_DEPTH = 64;

/** Stops the parse of a text whose cost would outgrow its size. */
export class TooComplexError extends Error {}
