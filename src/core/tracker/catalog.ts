import { keepIfSame } from '../model/collections';
import type { Item, ItemKey } from '../model/item';
import { meOn } from '../model/me';
import type { Repository } from '../model/repository';
import type { Server } from '../model/server';
import type { Settings } from '../model/settings';
import type { Snapshot } from '../model/snapshot';
import type { Reader } from '../store/slot';
import { reposOf } from '../store/slots';
import { deriveRepo, type RepoItems } from './repoItems';
import { accountsBeside, withoutCopies } from './sharedItems';

/** The settings that deriving an item reads. */
const RULES = [
  'syncInvolved',
  'syncComments',
  'syncStatuses',
  'syncLabels',
  'syncReviews',
  'ignoredAuthors',
  'ignoreBots',
  'hiddenSections',
] as const;

const bothKinds = ({ pr, issue }: Snapshot['items']) => pr.concat(issue);

/** The listed items. A repository is derived again only when something that it rests on has changed. */
export class Catalog {
  items: Snapshot['items'] = { pr: [], issue: [] };
  /** At least all the items that add to a total. */
  counted: readonly Item[] = [];
  problems: Snapshot['repoProblems'] = [];
  private repos = new Map<Repository, RepoItems>();
  private inputs: readonly unknown[] = [];
  private refreshedAt = 0;
  private readonly derived = new Map<ItemKey, Item>();
  private listed: ReadonlyMap<ItemKey, Item> = this.derived;

  get(key: ItemKey) {
    return this.listed.get(key);
  }

  /** Also finds an item that is listed under another account only. */
  getCopy(key: ItemKey) {
    return this.derived.get(key);
  }

  /** `changed` names the stored values that differ since the last call. */
  refresh(
    reader: Reader,
    servers: readonly Server[],
    settings: Settings,
    now: number,
    changed: readonly string[] | 'any',
  ) {
    const rules = JSON.stringify(RULES.map(key => settings[key]));
    const inputs = keepIfSame(this.inputs, [rules, ...servers]);
    const holds = ({ keys, staleAt }: RepoItems) =>
      inputs === this.inputs &&
      staleAt > now &&
      changed !== 'any' &&
      !changed.some(key => keys.has(key));

    // With the clock set back, a snooze that had ended may hold again.
    const wasSetBack = now < this.refreshedAt;
    this.refreshedAt = now;

    const next = new Map<Repository, RepoItems>();
    const fresh: RepoItems[] = [];
    for (const server of servers) {
      const me = meOn(server, settings);
      for (const repo of reposOf(reader, server.id)) {
        let items = wasSetBack ? undefined : this.repos.get(repo);
        if (!items || !holds(items)) {
          const context = { server, me, repo, settings, now };
          items = deriveRepo(reader, context, rules, items);
          fresh.push(items);
        }
        next.set(repo, items);
      }
    }
    this.inputs = inputs;
    if (fresh.length > 0 || next.size !== this.repos.size) {
      this.replaceRepos(next, fresh);
      this.list(servers);
    }
  }

  private replaceRepos(next: Map<Repository, RepoItems>, fresh: RepoItems[]) {
    this.repos.forEach((items, repo) => {
      if (next.get(repo) !== items)
        bothKinds(items).forEach(({ key }) => this.derived.delete(key));
    });
    for (const items of fresh)
      bothKinds(items).forEach(item => this.derived.set(item.key, item));
    this.repos = next;
    this.problems = [...next].flatMap(([repo, { problem }]) =>
      problem ? [{ repo, problem }] : [],
    );
  }

  private list(servers: readonly Server[]) {
    const repos = [...this.repos.values()];
    const hasCopies = servers.some(one => accountsBeside(one, servers).length);
    function joined(part: 'pr' | 'issue' | 'counted') {
      const all = ([] as Item[]).concat(...repos.map(items => items[part]));
      return hasCopies ? withoutCopies(all) : all;
    }
    const pr = keepIfSame(this.items.pr, joined('pr'));
    const issue = keepIfSame(this.items.issue, joined('issue'));
    if (pr !== this.items.pr || issue !== this.items.issue)
      this.items = { pr, issue };
    this.counted = hasCopies ? bothKinds(this.items) : joined('counted');
    this.listed = hasCopies
      ? new Map(this.counted.map(item => [item.key, item]))
      : this.derived;
  }
}
