import { isComment, type EventType, type ItemEvent } from '../model/event';
import type { Item } from '../model/item';
import { isByMe, type Me } from '../model/me';
import { concernsMe, isAssigned } from '../model/rules';
import { reviewersWho } from '../model/turn';

const FOR_THE_AUTHOR: EventType[] = [
  'status',
  'approval',
  'changesRequested',
  'dequeued',
];

/** A mention of a whole team does not draw the user into what follows, and nor does a request on a draft. */
const followsConversation = ({ row, asked }: Item, me: Me) =>
  row.participated === true ||
  (asked !== null && !row.pull?.draft) ||
  row.events.some(
    event => event.type === 'mention' && !event.team && concernsMe(event, me),
  );

/** After the user's approval the merge is expected. If they wrote nothing, other reviewers cannot be answering them. */
function isSettledByApproval(
  event: ItemEvent,
  { row, asked }: Item,
  { login }: Me,
) {
  if (!reviewersWho('approved', row.pull).includes(login)) return false;
  return (
    event.type === 'merge' ||
    (isComment(event) &&
      event.actor !== row.author &&
      asked === null &&
      !row.commenters?.includes(login))
  );
}

/** What "Involving me" lets through. */
export function isAboutMe(event: ItemEvent, item: Item, me: Me) {
  const { row } = item;
  if (isByMe(row, me) || isAssigned(row, me) || event.type === 'mention')
    return true;
  if (FOR_THE_AUTHOR.includes(event.type)) return false;
  return followsConversation(item, me) && !isSettledByApproval(event, item, me);
}
