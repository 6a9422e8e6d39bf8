export type Lock = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs the work given to it one at a time, in order. */
export function createLock(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
}
