import type { AlertState } from '../model/alertState';
import type { Identity, Row } from '../model/item';
import type { Mark, ReadLine } from '../model/mark';
import type { RepoRef } from '../model/repository';
import { isAlertState, isMark, isRow } from './entryShapes';
import { queue } from './queue';
import type { Reader } from './slot';
import { baselinesSlot, cachePrefix, keptPrefix } from './slots';
import { Table } from './table';

export const rows = new Table<Row>('rows', cachePrefix, isRow);
export const marks = new Table<Mark>('marks', keptPrefix, isMark);
export const alertStates = new Table<AlertState>(
  'alerts',
  keptPrefix,
  isAlertState,
);

export const TABLES = [rows, queue, marks, alertStates];

/** An item without a line of its own follows its feed's baseline. */
export const readLineOf = (
  reader: Reader,
  repo: RepoRef,
  item: Identity,
  mark: Mark | null | undefined = marks.get(reader, repo, item),
): ReadLine =>
  mark?.read ?? {
    after: reader.get(baselinesSlot(repo))[item.kind] ?? 0,
  };

/** The stored row, or what is left of it while it is fetched again. */
export const lastKnownRow = (reader: Reader, repo: RepoRef, item: Identity) =>
  rows.get(reader, repo, item) ?? queue.get(reader, repo, item)?.lastKnown;
