import type { TrackerState } from '../store/trackerState';

const BURST_LIMIT = 8;

/** What has sounded in the present sync. Servers report one by one, and share the limit. */
export class Burst {
  private readonly sounded = new Set<string>();
  private readonly tracker: TrackerState;
  private unsubscribe?: () => void;

  constructor(tracker: TrackerState) {
    this.tracker = tracker;
  }

  has(id: string) {
    return this.sounded.has(id);
  }

  /** How many more items may sound. */
  room() {
    const items = [...this.sounded].filter(id => this.tracker.item(id));
    return Math.max(0, BURST_LIMIT - items.length);
  }

  add(id: string) {
    this.sounded.add(id);
    this.unsubscribe ??= this.tracker.subscribe(() => this.endWithSync());
  }

  endWithSync() {
    if (this.tracker.snapshot().syncing) return;
    this.sounded.clear();
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }
}
