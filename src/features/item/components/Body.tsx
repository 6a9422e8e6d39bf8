import type { ComponentProps } from 'react';
import type { Reaction } from '../../../core/model/conversation';
import { useTracker } from '../../../shared/tracker';
import { Markdown } from '../markdown';
import { useOrigin } from '../markdown/origin';
import { Reactions } from './Reactions';

interface Props extends Omit<ComponentProps<typeof Markdown>, 'signImages'> {
  reactions: Reaction[] | undefined;
}

/** The text of an item or a comment, and the reactions to it. */
export function Body({ reactions, id, ...text }: Props) {
  const tracker = useTracker();
  const { serverId } = useOrigin();
  return (
    <>
      <Markdown
        {...text}
        id={id}
        signImages={() => tracker.items.bodyHtml(serverId, id)}
      />
      <Reactions reactions={reactions} />
    </>
  );
}
