import { createLock } from '../model/lock';

const createLane = () => ({
  /** One request at a time. */
  requests: createLock(),
  /** Held from a fetch to its save, so that older data never lands on newer. */
  steps: createLock(),
  running: new Set<AbortController>(),
});

type Lane = ReturnType<typeof createLane>;

/** What all work with one server shares. */
export class Lanes {
  /** Adding, editing and deleting servers. */
  readonly serverChanges = createLock();
  private readonly lanes = new Map<string, Lane>();

  of(serverId: string) {
    const lane = this.lanes.get(serverId) ?? createLane();
    this.lanes.set(serverId, lane);
    return lane;
  }

  /** Stops all work with a server at once. None of it saves anything more. */
  interrupt(serverId: string) {
    this.of(serverId).running.forEach(controller => controller.abort());
  }
}
