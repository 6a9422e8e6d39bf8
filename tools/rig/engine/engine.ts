/** What differs between Hermes and Node. */
export interface Engine {
  /** Sends a line to the rig, and blocks until it answers. */
  exchange(line: string): string;
  /** Runs once the microtasks have. */
  defer(work: () => void): void;
  loadBundle(): void;
  /** After a full collection. */
  heapBytes(): number;
  startProfile(): void;
  stopProfile(): unknown;
}
