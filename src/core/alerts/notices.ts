import type { Change, Notice } from '../model/change';
import { unlessEmpty } from '../model/collections';
import type { RepoRef } from '../model/repository';
import type { Draft, Reader } from '../store/slot';
import { allRepos } from '../store/slots';
import { notices } from '../store/tables';

export interface TrackedChange extends Change {
  /** It is, or is part of, a comment, so that comment's read mark decides. */
  inComment?: true;
  /** The user read the item after this was found. */
  read?: true;
}

/**
 * Where a judged change can be: `held` by quiet hours, `due` to sound, `posting` and
 * so perhaps sounded, `shown` in the item's notification, or told in the `summary` or the `digest`.
 */
export const STAGES = [
  'held',
  'due',
  'posting',
  'shown',
  'summary',
  'digest',
] as const;

const LISTS = ['pending', ...STAGES] as const;

export type Lists = Partial<Record<(typeof LISTS)[number], TrackedChange[]>>;
export type AlertState = Omit<Notice, keyof Lists> & Lists;

export const NO_CHANGES: Lists = Object.fromEntries(
  LISTS.map(list => [list, []]),
);

/** The notices that hold a change. Most hold only what the sync has heard. */
export const openNotices = (reader: Reader) =>
  allRepos(reader).flatMap(repo =>
    notices
      .all(reader, repo)
      .filter((notice: AlertState) => LISTS.some(list => notice[list]?.length))
      .map((notice: AlertState) => ({ repo, notice })),
  );

/** Changes a notice's lists as they now stand, and leaves alone one that is gone. */
export function editNotice(
  draft: Draft,
  repo: RepoRef,
  which: Pick<Notice, 'id' | 'number'>,
  edit: (lists: Lists) => Lists,
) {
  const notice = notices.get(draft, repo, which);
  if (!notice) return;
  const edited: AlertState = { ...notice, ...edit(notice) };
  for (const list of LISTS) edited[list] &&= unlessEmpty(edited[list]);
  notices.put(draft, repo, edited);
}

/** The sync gives a mention the id of the comment that holds it. */
export function linkComments(pending: TrackedChange[] = []): TrackedChange[] {
  const comments = new Set(
    pending.filter(({ event }) => event === 'comment').map(({ id }) => id),
  );
  return pending.map(change =>
    comments.has(change.id) ? { ...change, inComment: true } : change,
  );
}

const identify = ({ event, id, at }: Change) => `${event} ${id} ${at}`;

/** A merge or a CI result has no read mark of its own, so reading marks the changes of the notice as it was `seen`. */
export function noteRead(draft: Draft, repo: RepoRef, seen: AlertState) {
  const known = new Set(LISTS.flatMap(list => seen[list] ?? []).map(identify));
  editNotice(draft, repo, seen, lists =>
    Object.fromEntries(
      LISTS.map(list => [
        list,
        linkComments(lists[list]).map(change =>
          change.inComment || !known.has(identify(change))
            ? change
            : { ...change, read: true },
        ),
      ]),
    ),
  );
}
