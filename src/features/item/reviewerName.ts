/** A team reads `@acme/core`, as it does in alerts and Settings. A login stays as it is. */
export const reviewerName = (name: string) =>
  name.includes('/') ? `@${name}` : name;
