import type { Comment } from '../../core/model/conversation';

export const verdictLooks = {
  approved: { icon: 'check-circle', tone: 'success' },
  changes_requested: { icon: 'cancel', tone: 'danger' },
  commented: { icon: 'rate-review', tone: 'quiet' },
  dismissed: { icon: 'block', tone: 'quiet' },
} as const;

/** Each reviewer's standing verdict. As on GitHub, a later review that only comments leaves it alone. */
export const standingVerdicts = (comments: readonly Comment[]) => [
  ...new Map(
    comments.flatMap(({ author, verdict }) =>
      verdict && verdict !== 'commented' ? [[author, verdict] as const] : [],
    ),
  ),
];
