import {
  STAGES,
  type AlertEvent,
  type AlertState,
  type Stage,
} from '../model/alertState';
import { unlessEmpty } from '../model/collections';
import { itemKey, type Item } from '../model/item';
import type { Draft, Reader } from '../store/slot';
import { allRepos } from '../store/slots';
import { alertStates } from '../store/tables';
import { joinEvents } from './events';

/** The stages whose events are told in the item's own notification. */
export const OWN_STAGES = ['shown', 'posting', 'due'] as const;

export const allAlertStates = (reader: Reader) =>
  allRepos(reader).flatMap(repo =>
    alertStates
      .all(reader, repo)
      .map(state => ({ repo, state, key: itemKey(repo.serverId, state.id) })),
  );

/** A working copy of one item's alert state. */
export class ItemAlerts {
  readonly item: Item;
  round: number;
  private readonly state: AlertState;

  constructor(item: Item, state: AlertState) {
    this.item = item;
    this.round = state.round ?? 0;
    this.state = { ...state };
  }

  has(...stages: Stage[]) {
    return stages.some(stage => this.state[stage]?.length);
  }

  get(...stages: Stage[]) {
    return joinEvents(...stages.map(stage => this.state[stage]));
  }

  /** Empties these stages, and gives what they held. */
  take(...stages: Stage[]) {
    const events = this.get(...stages);
    stages.forEach(stage => (this.state[stage] = undefined));
    return events;
  }

  add(stage: Stage, events: readonly AlertEvent[]) {
    this.state[stage] = unlessEmpty(joinEvents(this.state[stage], events));
  }

  /** Replaces each event that has passed the rules, or drops it. */
  revise(current: (event: AlertEvent) => AlertEvent | undefined) {
    for (const stage of STAGES.filter(one => this.has(one))) {
      const revised = this.take(stage).flatMap(event => current(event) ?? []);
      this.add(stage, revised);
    }
  }

  save(draft: Draft) {
    const round = this.has('summary', 'digest') ? this.round : undefined;
    alertStates.put(draft, this.item.repo, { ...this.state, round });
  }
}
