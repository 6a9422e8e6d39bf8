import type { Label } from '../../model/item';
import type { RepoRef } from '../../model/repository';
import type { Draft } from '../../store/slot';
import { labelsSlot } from '../../store/slots';

/** By id, with null for a label to drop. */
type LabelChanges = [id: string, label: Label | null][];

/** Every change to a repository's labels goes through here. */
export function saveLabels(
  draft: Draft,
  repo: RepoRef,
  changesTo: (known: Record<string, Label>) => LabelChanges,
) {
  const labels = { ...draft.get(labelsSlot(repo)) };
  for (const [id, label] of changesTo(labels)) {
    if (label) labels[id] = label;
    else delete labels[id];
    draft.set(labelsSlot(repo), labels);
  }
}
