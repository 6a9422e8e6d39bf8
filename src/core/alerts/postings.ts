import { slot, type Draft } from '../store/slot';

/** `due` must sound. `posting` may have, so it is posted again without sound. */
export type PostingState = 'due' | 'posting' | 'shown';

/** How far the summary, the digest and each expired-token alert have got, by notification id. */
export const postingsSlot = slot<Record<string, PostingState | undefined>>(
  'alert-postings',
  {},
);

export function setPosting(draft: Draft, id: string, state?: PostingState) {
  const postings = draft.get(postingsSlot);
  if (postings[id] !== state) {
    draft.set(postingsSlot, { ...postings, [id]: state });
  }
}
