import { uniq } from 'es-toolkit/array';
import type { TimelineEntry, TimelineType } from '../../../core/model/timeline';
import { t } from '../../../i18n';
import { withEmoji } from '../../../shared/item';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';
import { reviewerName } from '../reviewerName';
import type { SameEntries } from './rows';

export const entryIcons: Record<TimelineType, IconName> = {
  commit: 'commit',
  newCommits: 'commit',
  forcePush: 'commit',
  reviewRequest: 'rate-review',
  requestRemoved: 'rate-review',
  dismissal: 'block',
  assignment: 'person',
  unassignment: 'person',
  label: 'label',
  unlabel: 'label',
  rename: 'edit',
  draft: 'edit',
  ready: 'visibility',
  queued: 'low-priority',
  dequeued: 'low-priority',
  autoMergeOn: 'bolt',
  autoMergeOff: 'bolt',
  moved: 'folder',
  merge: 'merge',
  close: 'block',
  reopen: 'adjust',
};

export const entryTones: Partial<Record<TimelineType, Tone>> = {
  merge: 'merged',
  reopen: 'success',
};

const CLOSE_REASONS = ['completed', 'not_planned', 'duplicate'] as const;

export function entryText(entries: SameEntries) {
  const [{ type, author, subject: reason }] = entries;
  const why = type === 'close' && CLOSE_REASONS.find(known => known === reason);
  if (why) return t(`item.closed.${why}`, { author });
  const isRequest = type === 'reviewRequest' || type === 'requestRemoved';
  // Only a team can lack a name: the token may not see it.
  const subjects = entries.map(({ subject = t('item.unnamedTeam') }) =>
    isRequest ? reviewerName(subject) : withEmoji(subject),
  );
  const subject = uniq(subjects).join(t('item.listComma'));
  return t(`item.timeline.${type}`, { author, subject, count: entries.length });
}

/** "ana, bo: 4 commits, 2 other events" */
export function runText(entries: TimelineEntry[]) {
  const count = (wanted: TimelineType) =>
    entries.filter(({ type }) => type === wanted).length;
  const commits = count('commit');
  const forcePushes = count('forcePush');
  const others = entries.length - commits - forcePushes;
  const counts = [
    commits > 0 && t('item.counts.commits', { count: commits }),
    forcePushes > 0 && t('item.counts.forcePushes', { count: forcePushes }),
    others > 0 &&
      t(`item.counts.${others < entries.length ? 'otherEvents' : 'events'}`, {
        count: others,
      }),
  ];
  return t('item.run', {
    authors: uniq(entries.map(({ author }) => author)).join(
      t('item.listComma'),
    ),
    counts: counts.filter(Boolean).join(t('item.comma')),
  });
}
