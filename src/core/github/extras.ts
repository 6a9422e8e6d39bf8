import { present } from '../model/collections';
import type { Extras, TimelineEntry } from '../model/timeline';
import { timeOf } from './graph';
import { textOf, toAuthor } from './mapping';
import type {
  EntryFragment,
  IssueExtrasFragment,
  PullExtrasFragment,
} from './queries/types.generated';
import { ACTIONS, loginOf, type Fetched } from './toItem';

const TYPES = {
  ...ACTIONS,
  AddedToMergeQueueEvent: 'queued',
  AutoMergeDisabledEvent: 'autoMergeOff',
  AutoMergeEnabledEvent: 'autoMergeOn',
  AutoRebaseEnabledEvent: 'autoMergeOn',
  AutoSquashEnabledEvent: 'autoMergeOn',
  ConvertToDraftEvent: 'draft',
  HeadRefForcePushedEvent: 'forcePush',
  LabeledEvent: 'label',
  RenamedTitleEvent: 'rename',
  ReviewDismissedEvent: 'dismissal',
  ReviewRequestRemovedEvent: 'requestRemoved',
  UnassignedEvent: 'unassignment',
  UnlabeledEvent: 'unlabel',
} as const;

type TeamNames = Record<string, string>;

function subjectOf(node: EntryFragment, teamNames: TeamNames) {
  if ('target' in node && node.target)
    return loginOf(node.target) ?? teamNames[node.target.id];
  if ('label' in node) return textOf(node.label.name);
  if ('currentTitle' in node) return textOf(node.currentTitle);
  if ('review' in node) return toAuthor(node.review?.author ?? null).author;
  if ('stateReason' in node) return node.stateReason?.toLowerCase();
  if ('reason' in node) return node.reason?.toLowerCase();
}

function toEntry(
  node: EntryFragment,
  teamNames: TeamNames,
): TimelineEntry | undefined {
  if ('commit' in node) {
    const { oid, committedDate, author, messageHeadline } = node.commit;
    return {
      id: textOf(oid),
      type: 'commit',
      at: timeOf(committedDate),
      author: author?.user?.login ?? author?.name ?? 'ghost',
      subject: textOf(messageHeadline),
    };
  }
  if (!('id' in node)) return undefined;
  return {
    id: node.id,
    type: TYPES[node.__typename],
    at: timeOf(node.createdAt),
    ...toAuthor(node.actor),
    subject: subjectOf(node, teamNames),
  };
}

/** GitHub also records a merge as leaving the queue, and as a close. */
function withoutRepeatsOfMerge(entries: TimelineEntry[]) {
  const mergedAt = entries.find(({ type }) => type === 'merge')?.at ?? Infinity;
  return entries.filter(
    ({ type, at, subject }) =>
      !(type === 'close' && at >= mergedAt) &&
      !(type === 'dequeued' && subject === 'merged'),
  );
}

/** Undefined unless they were asked for. */
export function toExtras(
  node: Partial<PullExtrasFragment | IssueExtrasFragment>,
  { row, headCommit }: Fetched,
  teamNames: TeamNames,
): Extras | undefined {
  if (!node.entries) return undefined;
  const entries = present<EntryFragment>(node.entries.nodes).map(entry =>
    toEntry(entry, teamNames),
  );
  const pull = 'changedFiles' in node ? node : undefined;
  return {
    updatedAt: row.updatedAt,
    timeline: withoutRepeatsOfMerge(present(entries)),
    hasEarlierEntries: node.entries.pageInfo.hasPreviousPage,
    files: present(pull?.files?.nodes),
    fileCount: pull?.changedFiles ?? 0,
    headCommit,
  };
}
