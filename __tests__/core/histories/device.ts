const NEVER = new Promise(() => {});

/** The app's process. Once killed, none of its calls on a port takes effect or returns. */
export class Device {
  /** How many more chances to die it passes. Each call gives two: before its effect and after. */
  fuse = Infinity;

  constructor(h) {
    this.h = h;
  }

  /** Leaves behind the process before, alive or not. */
  launch() {
    const life = { dead: false };
    life.ended = new Promise(resolve => (life.end = resolve));
    this.life = life;
    const dies = () => {
      life.dead ||= this.life !== life || this.fuse-- === 0;
      if (life.dead) life.end('killed');
      return life.dead;
    };
    const mortal = (port, name) => [
      name,
      async (...args) => {
        if (dies()) return NEVER;
        const result = port[name](...args);
        await Promise.allSettled([result]);
        return dies() ? NEVER : result;
      },
    ];
    const wrap = port =>
      Object.fromEntries(Object.keys(port).map(name => mortal(port, name)));
    return this.h.start(wrap).open();
  }

  /** How some work ended: 'done', 'killed', or 'failed' for a reason that the app gave. */
  attempt(work) {
    const refused = error => {
      if (error.name !== 'TrackerError' || error.kind === 'unexpected')
        throw error;
      return 'failed';
    };
    return Promise.race([work.then(() => 'done', refused), this.life.ended]);
  }
}
