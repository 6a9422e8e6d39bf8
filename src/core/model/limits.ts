/** Each is far above real use. Past one, the app refuses that part and goes on with the rest. */
export const LIMITS = {
  itemsPerServer: 100_000,
  /** Characters in one reply. */
  replyLength: 32_000_000,
  /** Comments and reviews on one item. */
  commentsPerItem: 10_000,
};
