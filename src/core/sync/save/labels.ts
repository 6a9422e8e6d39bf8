import { unlessEmpty } from '../../model/collections';
import type { Label } from '../../model/item';
import type { RepoRef } from '../../model/repository';
import { withDefaults } from '../../model/settings';
import { withLabelReplaced } from '../../query/labelRenames';
import { merge, type Draft } from '../../store/slot';
import { allRepos, labelsSlot, settingsSlot } from '../../store/slots';

/** By id, with null for a label to drop. */
type LabelChanges = [id: string, label: Label | null][];

/** Choices about a label go by its name, so the old name keeps them while another repository has it. */
function carryChoices(draft: Draft, from: string, to: string) {
  const isStillUsed = allRepos(draft).some(repo =>
    Object.values(draft.get(labelsSlot(repo))).some(
      ({ name }) => name.toLowerCase() === from.toLowerCase(),
    ),
  );
  const settings = withDefaults(draft.get(settingsSlot));
  const names = isStillUsed ? [from, to] : [to];
  const changed = unlessEmpty(withLabelReplaced(settings, from, names));
  if (changed) merge(draft, settingsSlot, changed);
}

/** Every change to a repository's labels goes through here. */
export function saveLabels(
  draft: Draft,
  repo: RepoRef,
  changesTo: (known: Record<string, Label>) => LabelChanges,
) {
  const labels = { ...draft.get(labelsSlot(repo)) };
  for (const [id, label] of changesTo(labels)) {
    const oldName = labels[id]?.name;
    if (label) labels[id] = label;
    else delete labels[id];
    draft.set(labelsSlot(repo), labels);
    if (label && oldName && oldName !== label.name)
      carryChoices(draft, oldName, label.name);
  }
}
