import { STAGES, type EventsByStage } from '../model/alertState';
import { unlessEmpty } from '../model/collections';
import type { Identity } from '../model/item';
import type { RepoRef } from '../model/repository';
import type { Draft, Reader } from '../store/slot';
import { allRepos } from '../store/slots';
import { alertStates } from '../store/tables';

export const allAlertStates = (reader: Reader) =>
  allRepos(reader).flatMap(repo =>
    alertStates.all(reader, repo).map(state => ({ repo, state })),
  );

/** Changes an item's alerts as they now stand, and leaves alone an item that has none. */
export function editAlertState(
  draft: Draft,
  repo: RepoRef,
  item: Identity,
  edit: (lists: EventsByStage) => EventsByStage,
) {
  const state = alertStates.get(draft, repo, item);
  if (!state) return;
  const edited = { ...state, ...edit(state) };
  for (const list of ['pending', ...STAGES] as const)
    edited[list] &&= unlessEmpty(edited[list]);
  alertStates.put(draft, repo, edited);
}
