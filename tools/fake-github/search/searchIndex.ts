import type { Item } from '../world/item';

/** What search knows of an item. An item is its own newest entry. */
export interface IndexEntry {
  updatedAt: number;
  state: Item['state'];
  body: string;
  assignees: string[];
  reviewRequests?: string[];
  replies: Pick<Item['replies'][number], 'type' | 'author' | 'body'>[];
}

/** Earlier states of items, for a search that lags. */
export class SearchIndex {
  private readonly entries = new Map<IndexEntry, IndexEntry[]>();

  save(item: IndexEntry): void {
    const entries = this.entries.get(item) ?? [];
    this.entries.set(item, entries);
    entries.push({
      updatedAt: item.updatedAt,
      state: item.state,
      body: item.body,
      assignees: [...item.assignees],
      reviewRequests: item.reviewRequests?.slice(),
      replies: item.replies.map(({ type, author, body }) => ({
        type,
        author,
        body,
      })),
    });
  }

  /** The item as it was at `time`, if that is known. */
  entryAt(item: IndexEntry, time: number): IndexEntry | undefined {
    return item.updatedAt <= time
      ? item
      : this.entries
          .get(item)
          ?.filter(entry => entry.updatedAt <= time)
          .at(-1);
  }
}
