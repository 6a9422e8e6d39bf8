import { parseLink } from '../model/link';
import type { Snapshot } from '../model/snapshot';
import { titler } from './naming';
import type { Surfaces, Translate } from './ports';
import { toEntry } from './searchEntries';

/** A pinned shortcut outlives its search entry, so it is checked against the whole of the lists. */
export async function updatePinned(
  { items, settings }: Snapshot,
  surfaces: Surfaces,
  t: Translate,
) {
  const links = await surfaces.pinnedLinks();
  if (links.length === 0) return;
  const keys = new Set(links.map(parseLink));
  const titleOf = titler(settings.privateServers, t);
  const entries = [items.pr, items.issue]
    .flatMap(list => list.filter(({ key }) => keys.has(key)))
    .map(item => toEntry({ item, title: titleOf(item), rank: 0 }));
  await surfaces.updatePinned(
    entries,
    links.filter(link => !entries.some(entry => entry.link === link)),
  );
}
