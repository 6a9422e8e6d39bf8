/** Each is far above real use. Past one, the app refuses that part and goes on with the rest. */
export const LIMITS = {
  itemsPerServer: 100_000,
  /** Of one reply, unzipped. */
  replyBytes: 32_000_000,
  /** Comments on one item, and likewise its reviews. */
  commentsPerItem: 10_000,
};
