import { sortBy, uniqBy } from 'es-toolkit/array';
import { present } from '../../model/collections';
import type { Identity, Kind } from '../../model/item';
import type { RepoRef, Repository } from '../../model/repository';
import { isIdentity, isMark, isRepository } from '../../store/entryShapes';
import {
  isNumber,
  isObject,
  isString,
  listOf,
  objectWith,
  optional,
  recordOf,
  type Shape,
} from '../../store/shapes';
import type { Texts } from '../../store/texts';
import { areComments, isDescription } from '../../store/textShapes';
import type { StoredData } from '../part';
import { changesIn, STAGES } from './changes';
import type {
  OldItem,
  OldLedger,
  OldMark,
  OldNotice,
  OldRepoCache,
  OldRow,
} from './format1';

// These test what converting relies on. Loading tests the rest.
const isOldComment = objectWith({
  id: isString,
  at: isNumber,
  author: isString,
});
const isOldRow = objectWith<OldRow>({
  updatedAt: isNumber,
  assignees: optional(listOf(isString)),
  unread: optional(listOf(isOldComment)),
  pull: optional(isObject),
});
const areChanges = optional(listOf(objectWith({ id: isString, at: isNumber })));
const isOldNotice = objectWith(
  Object.fromEntries(STAGES.map(stage => [stage, areChanges])),
);
const areLedgers = recordOf(
  objectWith({ floor: isNumber, baselineAt: isNumber, heardThrough: isNumber }),
);

/** Reads a table's entries, and removes it. */
async function takeTable<T extends Identity>(
  data: StoredData,
  key: string,
  shape: Shape,
) {
  const [index = []] = await data.read([key], null);
  const keys = Array.isArray(index) ? index.map(one => `${key}/${one}`) : [];
  const stored = (await data.read(keys)).flat();
  [key, ...keys].forEach(data.remove);
  const entries = stored.filter(one => isIdentity(one) && shape(one)) as T[];
  const damaged = !Array.isArray(index) || entries.length < stored.length;
  return { entries, damaged };
}

/** Reading every item's text would take long, and the sync fills in what the others lack. */
const needsText = ({ row, notice }: OldItem) =>
  row &&
  (row.mine ??
    row.participated ??
    row.mentioned ??
    row.pull?.reviewRequested ??
    row.pull?.changesRequested ??
    changesIn(notice).length > 0);

async function readOldTexts(
  data: StoredData,
  prefix: string,
  items: OldItem[],
) {
  const wanted = items.filter(needsText).map(({ id, row }) => {
    const pages = Array.from({ length: row?.pages ?? 0 }, (_, page) => page);
    return { id, keys: ['body', ...pages].map(one => `${prefix}${id}/${one}`) };
  });
  const stored = await data.read(wanted.flatMap(({ keys }) => keys));
  const found = wanted.map(({ id, keys }) => {
    const [description, ...pages] = stored.splice(0, keys.length);
    const comments = pages.flat();
    return isDescription(description) && areComments(comments)
      ? ([id, { description, comments } as Texts] as const)
      : undefined;
  });
  return new Map(present(found));
}

/** Reads all that format 1 stored of a repository, and removes what format 2 keeps under other keys. */
export async function takeRepository(data: StoredData, ref: RepoRef) {
  const keyOf = (name: string) => `s/${ref.serverId}/${name}/${ref.id}`;
  const moved = [keyOf('kept/ledger'), keyOf('cache/repo')];
  const [[repo, ledgers = {}, cache], rows, marks, notices] = await Promise.all(
    [
      data.read([keyOf('kept/repo'), ...moved], null),
      takeTable<OldRow>(data, keyOf('cache/rows'), isOldRow),
      takeTable<OldMark>(data, keyOf('kept/marks'), isMark),
      takeTable<OldNotice>(data, keyOf('kept/notices'), isOldNotice),
    ],
  );
  moved.forEach(data.remove);

  const byId = new Map<string, OldItem>();
  const add = ({ id, number, kind }: Identity, part: Partial<OldItem>) =>
    byId.set(id, { ...byId.get(id), id, number, kind, ...part });
  marks.entries.forEach(mark => add(mark, { mark }));
  notices.entries.forEach(notice => add(notice, { notice }));
  rows.entries.forEach(row => add(row, { row }));
  // Entries now go by number. What an item of an earlier host left under the same number gives way.
  const items = uniqBy(
    sortBy([...byId.values()], [({ row }) => (row ? 0 : 1)]),
    ({ number }) => number,
  );
  return {
    repo: isRepository(repo) ? (repo as Repository) : undefined,
    ledgers: areLedgers(ledgers)
      ? (ledgers as Partial<Record<Kind, OldLedger>>)
      : undefined,
    cache: (cache ?? {}) as OldRepoCache,
    items,
    texts: await readOldTexts(data, `s/${ref.serverId}/cache/text/`, items),
    damaged: {
      rows: rows.damaged,
      marks: marks.damaged,
      alerts: notices.damaged,
    },
  };
}
