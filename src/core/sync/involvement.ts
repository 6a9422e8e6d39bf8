import type { Fetched } from '../github/toItem';
import { flag, type Authored, type Row } from '../model/item';
import { mentionTest } from '../model/markdown';
import type { Comment } from '../model/thread';

/** A review without text is a verdict or a holder of inline comments, and no comment itself. */
const hasText = ({ type, body }: Comment) => type !== 'review' || body !== '';

/** Whether a reviewer's latest verdict asks for changes. */
function changesRequested(comments: readonly Comment[]) {
  const verdicts = comments
    .filter(({ verdict }) => verdict && verdict !== 'commented')
    .map(({ author, verdict }) => [author, verdict] as const);
  return [...new Map(verdicts).values()].includes('changes_requested');
}

export const isAuthor =
  (login: string) =>
  ({ author, bot }: Authored) =>
    author === login && !bot;

/** Works out the user's part in an item. Without comments, what is already known of it is kept. */
export function studyThread(
  { row, opening, comments, participant }: Fetched,
  login: string,
  withComments: boolean,
  previous: Row | undefined,
) {
  const isMe = isAuthor(login);
  const mentionsMe = mentionTest(login);
  const written = comments.filter(hasText);
  const others = written.filter(comment => !isMe(comment));
  const myLast = comments.map(isMe).lastIndexOf(true);
  const sinceMine = comments.slice(myLast + 1).filter(hasText);
  const mentions = new Set(others.filter(({ body }) => mentionsMe(body)));
  const inBody = !isMe(row) && mentionsMe(opening.body);
  const known = withComments ? undefined : previous;
  const participated = myLast >= 0 || participant || known?.participated;
  return {
    isMe,
    others,
    /** Others' comments that follow the user's own last one. */
    sinceMine,
    mentions,
    inBody,
    changesRequested: flag(changesRequested(comments)),
    facts: {
      commentCount: known?.commentCount ?? written.length,
      participated: flag(participated),
      mentioned: flag(inBody || mentions.size > 0 || known?.mentioned),
      awaitsReply: flag(
        (inBody && !participated) ||
          sinceMine.some(comment => mentions.has(comment)) ||
          known?.awaitsReply,
      ),
    },
  };
}

export type Study = ReturnType<typeof studyThread>;
