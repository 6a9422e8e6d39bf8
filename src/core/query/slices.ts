/** Work that pauses now and then, so that it can be spread over idle moments. */
export type Slices<Result = void> = Generator<void, Result>;

const ITEMS_IN_A_SLICE = 2000;

export function* eachInSlices<Value>(
  values: readonly Value[],
  act: (value: Value) => unknown,
): Slices {
  for (let start = 0; start < values.length; start += ITEMS_IN_A_SLICE) {
    values.slice(start, start + ITEMS_IN_A_SLICE).forEach(act);
    yield;
  }
}

/** For when the result cannot wait. */
export function finish<Result>(slices: Slices<Result>): Result {
  for (;;) {
    const step = slices.next();
    if (step.done) {
      return step.value;
    }
  }
}
