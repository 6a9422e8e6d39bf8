import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import type { Item, Kind } from '../../../core/model/item';
import { t } from '../../../i18n';
import {
  SnoozeSheet,
  useItemActions,
  withEmoji,
  type LabelFilter,
} from '../../../shared/item';
import type { Tone } from '../../../shared/theme';
import { ActionSheet, type IconName } from '../../../shared/ui';

export interface RowAction {
  name: 'read' | 'mute' | 'snooze';
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface RowCommands {
  /** The same three serve a swipe, a long press and a screen reader. */
  actionsFor: (item: Item) => RowAction[];
  showMenu: (item: Item) => void;
  filterByLabel: LabelFilter;
}

const RowCommandsContext = createContext<RowCommands | null>(null);

export function useRowCommands() {
  const commands = useContext(RowCommandsContext);
  if (!commands) {
    throw new Error('A row needs RowMenus above it');
  }
  return commands;
}

/** Gives the rows inside it their actions, and holds the two sheets that they share. */
export function RowMenus({
  kind,
  children,
}: {
  kind: Kind;
  children: ReactNode;
}) {
  const { markRead, markUnread, setMuted, snooze, filterByLabel } =
    useItemActions();
  // The item outlasts the sheet, which would otherwise go blank as it slides away.
  const [{ item, sheet }, setOpen] = useState<{
    item?: Item;
    sheet?: 'menu' | 'snooze';
  }>({});
  const close = () => setOpen({ item });

  const commands = useMemo<RowCommands>(
    () => ({
      actionsFor: target => {
        const { key, muted } = target;
        const unread = target.unreadCount > 0;
        return [
          {
            name: 'read',
            label: t(unread ? 'lists.actions.read' : 'lists.actions.unread'),
            icon: unread ? 'mark-chat-read' : 'mark-chat-unread',
            tone: 'accent',
            onPress: () => (unread ? markRead : markUnread)([key]),
          },
          {
            name: 'mute',
            label: t(muted ? 'lists.actions.unmute' : 'lists.actions.mute'),
            icon: muted ? 'notifications' : 'notifications-off',
            tone: 'quiet',
            onPress: () => setMuted([key], !muted),
          },
          {
            name: 'snooze',
            label: t('lists.actions.snooze'),
            icon: 'snooze',
            tone: 'warning',
            onPress: () => setOpen({ item: target, sheet: 'snooze' }),
          },
        ];
      },
      showMenu: target => setOpen({ item: target, sheet: 'menu' }),
      filterByLabel: (name, mode) => filterByLabel(kind, name, mode),
    }),
    [kind, markRead, markUnread, setMuted, filterByLabel],
  );

  return (
    <RowCommandsContext value={commands}>
      {children}
      {item && (
        <>
          <ActionSheet
            visible={sheet === 'menu'}
            onClose={close}
            title={`${item.repo.fullName} #${item.row.number}`}
            message={withEmoji(item.row.title)}
            actions={commands
              .actionsFor(item)
              .map(({ label, icon, onPress }) => ({ label, icon, onPress }))}
          />
          <SnoozeSheet
            visible={sheet === 'snooze'}
            onClose={close}
            onSnooze={until => snooze([item.key], until)}
            items={[item]}
          />
        </>
      )}
    </RowCommandsContext>
  );
}
