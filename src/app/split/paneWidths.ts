const TWO_PANES_FROM = 700;
const LEAST_LIST = 280;
const LEAST_DETAIL = 340;

export const fitsTwoPanes = (windowWidth: number) =>
  windowWidth >= TWO_PANES_FROM;

/** The nearest share of the window that leaves both panes usable. */
export const usableRatio = (ratio: number, windowWidth: number) =>
  Math.min(
    Math.max(ratio, LEAST_LIST / windowWidth),
    1 - LEAST_DETAIL / windowWidth,
  );
