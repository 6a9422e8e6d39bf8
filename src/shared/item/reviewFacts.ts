import type { Row } from '../../core/model/item';
import { awaitedReviews, reviewersWho } from '../../core/model/turn';
import { t } from '../../i18n';
import type { Fact } from './facts';

const ICONS = [
  ['approved', 'thumb-up'],
  ['changes_requested', 'edit-note'],
  ['awaited', 'visibility'],
] as const;

/** How many have approved an open pull request, asked for changes, and are yet to answer. */
export function reviewFacts(row: Row): Fact[] {
  if (!row.pull || row.state !== 'open') return [];
  return ICONS.flatMap(([state, icon]) => {
    const count =
      state === 'awaited'
        ? awaitedReviews(row.pull)
        : reviewersWho(state, row.pull).length;
    if (count === 0) return [];
    const spoken = `${count} ${t(`lists.reviews.${state}`)}`;
    return { icon, tone: 'quiet', text: `${count}`, spoken };
  });
}
