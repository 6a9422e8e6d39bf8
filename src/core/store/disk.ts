import { chunk, difference, union } from 'es-toolkit/array';
import { parseJson } from '../model/json';
import { TrackerError } from '../model/problem';
import type { Storage } from '../ports';
import { isString, listOf, objectWith } from './shapes';

/** Safely inside what Android's SQLite takes in one statement. */
const KEYS_PER_CALL = 500;
/** With up to three bytes a character, a page stays under a megabyte. */
const PAGE_LENGTH = 250_000;
/** Holds the number of the journal's pages, while there is one. */
const JOURNAL = 'journal';
/** They are saved in one call, together with their number. */
const MOST_PAGES = KEYS_PER_CALL - 1;

type KeyedText = readonly [key: string, text: string];

interface Write {
  entries: readonly KeyedText[];
  removed: readonly string[];
}

/** A write that is saved whole, and may not have reached its own keys yet. */
interface Journal extends Write {
  pages: number;
}

const isWrite = objectWith<Write>({
  entries: listOf(listOf(isString)),
  removed: listOf(isString),
});

const pageKey = (page: number) => `${JOURNAL}/${page}`;
const journalKeys = (length: number) =>
  Array.from({ length }, (_, page) => pageKey(page));

function toJournalPages(write: Write) {
  // Half an emoji at the end of a page would not survive being stored.
  const text = JSON.stringify(write).replace(
    /[\ud800-\udfff]/g,
    half => `\\u${half.charCodeAt(0).toString(16)}`,
  );
  return journalKeys(Math.ceil(text.length / PAGE_LENGTH)).map(
    (key, page): KeyedText => [
      key,
      text.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH),
    ],
  );
}

async function asStorageError<T>(call: () => Promise<T>) {
  try {
    return await call();
  } catch (error) {
    throw new TrackerError('storage', String(error));
  }
}

/** Storage on which a write of any size lands whole or not at all. Writes must take turns. */
export class Disk {
  /** A journal was damaged, so its write may have landed only in part. */
  lostWrite = false;
  private readonly storage: Storage;
  /** Undefined until it has been looked for. */
  private journal: Journal | null | undefined;

  constructor(storage: Storage) {
    this.storage = storage;
  }

  async read(keys: readonly string[]) {
    const [journal, texts] = await Promise.all([
      this.findJournal(),
      this.get(keys),
    ]);
    if (!journal) return texts;
    const written = new Map(journal.entries);
    const removed = new Set(journal.removed);
    return keys.map((key, index) =>
      removed.has(key) ? null : (written.get(key) ?? texts[index] ?? null),
    );
  }

  async allKeys() {
    const keys = await asStorageError(() => this.storage.getAllKeys());
    const { journal } = this;
    if (!journal) return keys;
    const written = journal.entries.map(([key]) => key);
    return union(difference(keys, journal.removed), written);
  }

  /** Calls `onSaved` at the moment from which a restart would find the entries. */
  async write(write: Write, onSaved: () => void) {
    const { entries, removed } = write;
    if (entries.length === 0) return this.free(removed, onSaved);
    await this.replay();
    if (entries.length <= KEYS_PER_CALL) {
      await this.set(entries);
      onSaved();
      return this.remove(removed);
    }
    const pages = toJournalPages(write);
    await this.set([...pages, [JOURNAL, String(pages.length)]]);
    this.journal = { ...write, pages: pages.length };
    onSaved();
    // It is saved either way: reads see the journal, and the next write replays it first.
    await Promise.allSettled([this.replay()]);
  }

  /** Removing needs no room, and may make the room that a journal is waiting for. */
  private async free(keys: readonly string[], onSaved: () => void) {
    await this.remove(keys);
    onSaved();
    const { journal } = this;
    if (!journal || keys.length === 0) return;
    const removed = new Set(keys);
    journal.entries = journal.entries.filter(([key]) => !removed.has(key));
    await Promise.allSettled([this.replay()]);
  }

  private async findJournal() {
    if (this.journal !== undefined) return this.journal;
    const [count] = await this.get([JOURNAL]);
    const journal =
      count === null ? null : await this.readJournal(Number(count));
    if (this.journal === undefined) this.journal = journal;
    return this.journal;
  }

  /** One that is damaged becomes an empty one, whose replay removes it. */
  private async readJournal(count: number): Promise<Journal> {
    const pages = count > 0 && count < MOST_PAGES ? count : MOST_PAGES;
    const write = parseJson((await this.get(journalKeys(pages))).join(''));
    if (isWrite(write)) return { ...(write as Write), pages };
    this.lostWrite = true;
    return { entries: [], removed: [], pages: MOST_PAGES };
  }

  private async replay() {
    const journal = await this.findJournal();
    if (!journal) return;
    // Removals go first, as the entries may need the room.
    await this.remove(journal.removed);
    await this.set(journal.entries);
    await this.remove([JOURNAL, ...journalKeys(journal.pages)]);
    this.journal = null;
  }

  private async get(keys: readonly string[]) {
    const parts = await asStorageError(() =>
      Promise.all(
        chunk(keys, KEYS_PER_CALL).map(part => this.storage.getMany(part)),
      ),
    );
    return keys.map(
      (key, index) => parts[Math.floor(index / KEYS_PER_CALL)]?.[key] ?? null,
    );
  }

  private async set(entries: readonly KeyedText[]) {
    for (const part of chunk(entries, KEYS_PER_CALL)) {
      await asStorageError(() =>
        this.storage.setMany(Object.fromEntries(part)),
      );
    }
  }

  private async remove(keys: readonly string[]) {
    for (const part of chunk(keys, KEYS_PER_CALL)) {
      await asStorageError(() => this.storage.removeMany(part));
    }
  }
}
