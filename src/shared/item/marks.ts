import type { Item, Row } from '../../core/model/item';
import type { Turn } from '../../core/model/turn';
import type { Tone } from '../theme';
import type { IconName } from '../ui';
import type { RowSettings } from './useRowSettings';

/** The short facts that a row can carry as chips. */
export const markLooks = {
  open: { icon: 'adjust', tone: 'success' },
  merged: { icon: 'merge', tone: 'merged' },
  closed: { icon: 'block', tone: 'quiet' },
  draft: { icon: 'edit', tone: 'quiet' },
  review: { icon: 'rate-review', tone: 'accent' },
  mention: { icon: 'alternate-email', tone: 'accent' },
  ci: { icon: 'build', tone: 'danger' },
  conflict: { icon: 'warning', tone: 'warning' },
  changes: { icon: 'edit-note', tone: 'warning' },
  commits: { icon: 'rate-review', tone: 'accent' },
  assigned: { icon: 'person', tone: 'accent' },
  merge: { icon: 'merge', tone: 'success' },
  muted: { icon: 'notifications-off', tone: 'quiet' },
  archived: { icon: 'archive', tone: 'quiet' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type Mark = keyof typeof markLooks;

export const stateOf = ({ state, pull }: Row) =>
  state === 'open' && pull?.draft ? 'draft' : state;

export function marksOf(
  { row, repo, turn, asked, muted }: Item,
  show: RowSettings,
): Mark[] {
  const open = row.state === 'open';
  const isTurn = (reason: Turn) => turn === reason && show.showTurn;
  const applies: [Mark, boolean | undefined][] = [
    ['review', show.showReviewRequest && open && asked !== null],
    ['mention', isTurn('mention')],
    // With no words, it would only repeat the red dot.
    ['ci', isTurn('ci') && !(show.compactRows && show.showStatus)],
    ['changes', isTurn('changes')],
    ['conflict', show.showConflict && open && row.pull?.conflict],
    ['draft', show.showDraft && stateOf(row) === 'draft'],
    ['merged', row.state === 'merged'],
    ['closed', row.state === 'closed'],
    ['archived', repo.isArchived],
    ['muted', muted],
  ];
  return applies.filter(([, shown]) => shown).map(([mark]) => mark);
}
