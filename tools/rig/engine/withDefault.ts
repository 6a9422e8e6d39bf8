/** The object, with one function in place of every method that it lacks. */
export const withDefault = (known: object, method: () => unknown): object =>
  Object.setPrototypeOf({ ...known }, new Proxy({}, { get: () => method }));
