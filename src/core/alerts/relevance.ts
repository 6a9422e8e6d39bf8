import { isVerdict, type ItemEvent } from '../model/event';
import type { Item } from '../model/item';
import { isByMe, type Me } from '../model/me';
import { concernsMe, isAssigned } from '../model/rules';
import { reviewersWho } from '../model/turn';

/** A mention of a whole team does not draw the user into what follows, and nor does a request on a draft. */
const followsConversation = ({ row, asked }: Item, me: Me) =>
  row.participated === true ||
  (asked !== null && !row.pull?.draft) ||
  row.events.some(
    event => event.type === 'mention' && !event.team && concernsMe(event, me),
  );

/** What "Involving me" lets through. On someone else's item, CI, verdicts and a merge that the user approved are the author's business. */
export function isAboutMe(event: ItemEvent, item: Item, me: Me) {
  const { row } = item;
  if (isByMe(row, me) || isAssigned(row, me) || event.type === 'mention')
    return true;
  if (event.type === 'status' || isVerdict(event)) return false;
  const approved = reviewersWho('approved', row.pull).includes(me.login);
  return followsConversation(item, me) && !(event.type === 'merge' && approved);
}
