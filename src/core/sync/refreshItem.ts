import { takeCensus } from '../github/repos';
import type { ItemKey } from '../model/item';
import { TrackerError } from '../model/problem';
import type { Core } from '../tracker/core';
import { fetchAndSave } from './fetchStep';
import { withSession } from './session';

/** Reads one item afresh with its checks, which also finds deleted comments and new reactions. */
export const refreshItem = (core: Core, key: ItemKey) =>
  core.act(async (): Promise<'fresh' | 'gone'> => {
    const item = core.state.item(key);
    if (!item) return 'gone';
    const { server, repo, row } = item;
    const target = {
      feed: { repo, kind: row.kind },
      id: row.id,
      number: row.number,
    };
    return withSession(core, server.id, {}, async session => {
      // An item is not found in a repository that is not found either, and that one keeps its rows.
      const [outcome] = await fetchAndSave(
        session,
        [{ ...target, listedAt: 0 }],
        true,
      );
      if (outcome !== 'failed') return outcome ?? 'gone';
      const [census] = await takeCensus(session.client, [repo], false);
      if (typeof census?.found === 'string')
        throw new TrackerError(census.found);
      const [second] = await fetchAndSave(session, [target], true);
      if (second === 'failed' || !second)
        throw new TrackerError(
          session.problems.get(repo.id) ?? 'itemsUnreadable',
        );
      return second;
    });
  });
