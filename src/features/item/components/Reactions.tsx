import type { Reaction } from '../../../core/model/conversation';
import { Chip } from '../../../shared/ui';
import { Wrap } from './layout';

const FACES: Record<string, string> = {
  THUMBS_UP: '👍',
  THUMBS_DOWN: '👎',
  LAUGH: '😄',
  HOORAY: '🎉',
  CONFUSED: '😕',
  HEART: '❤️',
  ROCKET: '🚀',
  EYES: '👀',
};

export function Reactions({ reactions = [] }: { reactions?: Reaction[] }) {
  return (
    reactions.length > 0 && (
      <Wrap>
        {reactions.map(({ content, count }) => (
          <Chip key={content} label={`${FACES[content] ?? content} ${count}`} />
        ))}
      </Wrap>
    )
  );
}
