import type { Label, Row } from '../model/item';
import { memo } from '../model/memo';

export const NO_LABELS: readonly Label[] = [];

interface Labelling {
  ids: string[];
  labels: readonly Label[];
}

/**
 * Parsing gives each row its own copy of values that many have in common, which would be a quarter
 * of all that is held. This swaps them for one copy, in place, and is then dropped.
 */
export class Sharing {
  private readonly text = memo((text: string) => text);
  /** By content, since most repositories have the same few labels under ids of their own. */
  private readonly lists = new Map<string, readonly Label[]>();

  /** For rows of one repository. The function shares a row's values, and gives its labels. */
  within(known: Record<string, Label>) {
    const contentOf = memo((id: string) => JSON.stringify(known[id]));
    const labellings = new Map<string, Labelling>();
    const labellingOf = (ids: string[]): Labelling => {
      const found = ids.filter(id => known[id]);
      const content = found.map(contentOf).join();
      const labels = this.lists.get(content) ?? found.map(id => known[id]!);
      this.lists.set(content, labels);
      return { ids: ids.map(this.text), labels };
    };
    return (row: Row) => {
      row.author = this.text(row.author);
      if (row.avatarUrl) row.avatarUrl = this.text(row.avatarUrl);
      if (!row.labelIds) return NO_LABELS;
      const name = row.labelIds.join();
      const labelling = labellings.get(name) ?? labellingOf(row.labelIds);
      labellings.set(name, labelling);
      row.labelIds = labelling.ids;
      return labelling.labels;
    };
  }
}
