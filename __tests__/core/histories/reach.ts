/** Which items a sync finds. */
import { HOUR } from '../../support/harness';
import { MENTIONS, namesOf } from './facts';
import { all, perhaps } from './maybe';

/** Search also matches hidden comments and my own, and what was true a while ago. */
export function noteFindable(model, item) {
  const names = namesOf(model.everyTeam());
  model.copy(item).findable ||= [item, ...item.replies, ...item.events].some(
    ({ author, body, subject }) =>
      [author, MENTIONS[body], subject].some(name => names.includes(name)),
  );
}

/** Whether a whole sync sees an item as it is now. */
export function reaches(model, item, { daily }) {
  const { github } = model;
  const [feed, copy] = [model.feedOf(item), model.copy(item)];
  if (model.isHidden(feed)) return false;
  if (item.repo.ssoHidden) return false;
  if (daily) copy.staleAt = undefined;
  const fresh = copy.staleAt >= item.updatedAt ? undefined : true;
  if (model.isFollowed(feed) || all(copy.known, copy.involved, copy.kept))
    return fresh;
  const found =
    model.involves(item) &&
    !github.searchRefused &&
    item.updatedAt <= model.startedAt - github.searchLag &&
    (daily || github.searchLag < HOUR);
  return found ? fresh : perhaps(copy.findable);
}
