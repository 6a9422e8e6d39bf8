import { createContext, useContext } from 'react';
import { Column } from '../components/layout';
import { Overview } from '../overview/Overview';
import { CommentView } from './CommentView';
import { EndNotes } from './EndNotes';
import { EntryLine, RunLine, VerdictLine } from './EntryLine';
import { NewsRule } from './NewsRule';
import type { ConversationRow } from './rows';
import { ThreadHeader } from './ThreadHeader';

/** Opens or closes the row with a key. */
export const SetFoldContext = createContext<
  (key: string, open: boolean) => void
>(() => {});

export const RowView = ({ row }: { row: ConversationRow }) => (
  <Column>
    <RowContents row={row} />
  </Column>
);

function RowContents({ row }: { row: ConversationRow }) {
  const setFold = useContext(SetFoldContext);
  const { key, ...props } = row;
  const onOpen = (open: boolean) => setFold(key, open);
  switch (props.type) {
    case 'overview':
      return <Overview />;
    case 'rule':
      return <NewsRule />;
    case 'thread':
      return <ThreadHeader {...props} onOpen={onOpen} />;
    case 'comment':
      return <CommentView {...props} onOpen={onOpen} />;
    case 'verdict':
      return <VerdictLine {...props} />;
    case 'entry':
      return <EntryLine {...props} />;
    case 'run':
      return <RunLine {...props} onOpen={onOpen} />;
    case 'end':
      return <EndNotes />;
  }
}
