const ITEM_MS: Record<string, number | undefined> = {
  PullRequest: 40,
  Issue: 15,
};

/** The fields of one entry are paid for together, once for each object. */
const SLOW_FIELDS = [
  { ms: 31, type: 'PullRequest', names: ['additions', 'deletions'] },
  { ms: 50, type: 'PullRequest', names: ['reviewDecision'] },
  { ms: 150, type: 'PullRequest', names: ['mergeStateStatus'] },
  { ms: 22, type: 'StatusCheckRollup', names: ['state'] },
  {
    ms: 73,
    type: 'StatusCheckRollupContextConnection',
    names: ['nodes', 'edges'],
  },
  {
    ms: 7,
    type: 'StatusCheckRollupContextConnection',
    names: [
      'checkRunCount',
      'checkRunCountsByState',
      'statusContextCount',
      'statusContextCountsByState',
    ],
  },
  { ms: 1000, type: 'Query', names: ['search'] },
];

/** What the server did to answer one request. */
export class Work {
  /** The time that the slow server takes over it. */
  ms = 0;
  pullsById = 0;
  timelines = 0;
  private readonly paid = new Map<unknown, Set<unknown>>();

  read(source: unknown, type: string, field = ''): void {
    const itemMs = ITEM_MS[type];
    if (itemMs) {
      this.payOnce(type, source, itemMs);
    }
    const slow = SLOW_FIELDS.find(
      entry => entry.type === type && entry.names.includes(field),
    );
    if (slow) {
      this.payOnce(slow, source, slow.ms);
    }
  }

  private payOnce(charge: unknown, source: unknown, ms: number): void {
    const sources = this.paid.get(charge) ?? new Set();
    if (!sources.has(source)) {
      this.paid.set(charge, sources.add(source));
      this.ms += ms;
    }
  }
}
