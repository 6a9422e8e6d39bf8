import { webUrlOf, type Item } from '../../../core/model/item';
import type { Extras } from '../../../core/model/timeline';

/** GitHub's page of the changes since the user's review. */
export function comparisonUrl(item: Item, extras: Extras | null | undefined) {
  const reviewed = encodeURIComponent(item.row.pull?.myReview?.commit ?? '');
  const { timeline = [], headCommit } = extras ?? {};
  // A pull request's own page cannot compare with a commit that a force push has taken out of it.
  return headCommit && !timeline.some(({ id }) => id === reviewed)
    ? `${item.server.webBase}/${item.repo.fullName}/compare/${reviewed}..${encodeURIComponent(headCommit)}`
    : `${webUrlOf(item)}/files/${reviewed}..HEAD`;
}
