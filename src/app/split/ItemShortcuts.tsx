import { useState } from 'react';
import type { Item } from '../../core/model/item';
import {
  hasUnread,
  SnoozeSheet,
  snoozeTime,
  useItemActions,
  useItemLinks,
  useOnSetAside,
} from '../../shared/item';
import { useShortcuts } from '../../shared/keys';
import { useTracker } from '../../shared/tracker';

/** The keys that act on an item. */
export function ItemShortcuts({ chosen }: { chosen: () => Item | undefined }) {
  const tracker = useTracker();
  const actions = useItemActions();
  const links = useItemLinks();
  const onSetAside = useOnSetAside();
  const [snoozing, setSnoozing] = useState({
    items: [] as Item[],
    visible: false,
  });

  const onChosen = (act: (item: Item) => unknown) => () => {
    const item = chosen();
    return item && act(item);
  };
  useShortcuts({
    // A key that is held must not take Done off again, nor replace a real Undo with an empty one.
    done: onChosen(item =>
      item.done && !hasUnread(item)
        ? onSetAside([item.key])
        : actions.setDone([item.key], true),
    ),
    read: onChosen(({ key }) => actions.markRead([key])),
    unread: onChosen(({ key }) => actions.markUnread([key])),
    mute: onChosen(({ key, muted }) => actions.setMuted([key], !muted)),
    snooze: onChosen(({ key }) =>
      actions.snooze([key], snoozeTime('tomorrow', tracker.now())),
    ),
    snoozeUntil: onChosen(item =>
      setSnoozing({ items: [item], visible: true }),
    ),
    star: onChosen(({ key, starred }) => actions.setStarred([key], !starred)),
    web: onChosen(item => {
      void links.openOnWeb(item);
    }),
  });

  return (
    <SnoozeSheet
      {...snoozing}
      onClose={() => setSnoozing({ ...snoozing, visible: false })}
      onSnooze={until =>
        actions.snooze(
          snoozing.items.map(({ key }) => key),
          until,
        )
      }
    />
  );
}
