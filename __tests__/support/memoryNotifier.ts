/** A notification tray in memory. Every post is recorded, so that replacing by id hides no repeat. */
export function memoryNotifier({ permission = 'granted' } = {}) {
  const notifier = {
    /** `{ id, audible, kind, ...alert }`; an item's has `item` and `events`. */
    posts: [],
    /** The latest post under each id that is neither withdrawn nor dismissed. */
    tray: new Map(),
    badge: 0,
    permissionNow: permission,
    answer: 'granted',
    requests: 0,
    blocked: [],
    /** Awaited around each post; throw in one to stand for a kill. */
    beforePost: () => {},
    afterPost: () => {},

    /** The audible posts since this was last called. */
    takeSounds() {
      const unheard = notifier.audible().slice(taken);
      taken += unheard.length;
      return unheard;
    },
    audible: () => notifier.posts.filter(post => post.audible),

    async notify(id, alert, delivery) {
      const post = { id, ...alert, ...delivery };
      await notifier.beforePost(post);
      notifier.posts.push(post);
      notifier.tray.set(id, post);
      await notifier.afterPost(post);
    },
    withdraw: async ids => ids.forEach(id => notifier.tray.delete(id)),
    showing: async () =>
      new Map([...notifier.tray].map(([id, { version }]) => [id, version])),
    async setBadge(count) {
      notifier.badge = count;
    },
    permission: async () => notifier.permissionNow,
    async requestPermission() {
      notifier.requests += 1;
      notifier.permissionNow = notifier.answer;
    },
    blockedEvents: async () => notifier.blocked,
  };
  let taken = 0;
  return notifier;
}
