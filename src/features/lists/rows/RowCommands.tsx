import { createContext, useContext, useState, type ReactNode } from 'react';
import type { Item } from '../../../core/model/item';
import { t } from '../../../i18n';
import {
  SnoozeSheet,
  useItemActions,
  useItemLinks,
  withEmoji,
} from '../../../shared/item';
import { ActionSheet } from '../../../shared/ui';
import { useSetSelection } from '../selection/Selection';
import { actionLooks, menuFor, type RowAction } from './rowActions';

interface Commands {
  run: (action: RowAction, items: readonly Item[]) => void;
  showMenu: (item: Item) => void;
  filterByLabel: ReturnType<typeof useItemActions>['filterByLabel'];
}

interface Opened {
  /** They outlast the sheet, which would otherwise go blank as it slides away. */
  items: readonly Item[];
  sheet?: 'menu' | 'snooze';
}

const CommandsContext = createContext<Commands | null>(null);

export function useRowCommands() {
  const commands = useContext(CommandsContext);
  if (!commands) throw new Error('A row needs RowCommands above it');
  return commands;
}

/** Runs the actions of the rows inside it, and holds the two sheets that they share. */
export function RowCommands({ children }: { children: ReactNode }) {
  const actions = useItemActions();
  const links = useItemLinks();
  const setSelection = useSetSelection();
  const [opened, setOpened] = useState<Opened>({ items: [] });

  const commands: Commands = {
    run: (action, items) => {
      const keys = items.map(({ key }) => key);
      const effects: Record<RowAction, () => unknown> = {
        done: () => actions.setDone(keys, true),
        notDone: () => actions.setDone(keys, false),
        read: () => actions.markRead(keys),
        unread: () => actions.markUnread(keys),
        mute: () => actions.setMuted(keys, true),
        unmute: () => actions.setMuted(keys, false),
        snooze: () => setOpened({ items, sheet: 'snooze' }),
        star: () => actions.setStarred(keys, true),
        unstar: () => actions.setStarred(keys, false),
        select: () => setSelection(new Set(keys)),
        web: () => items.forEach(links.openOnWeb),
        copy: () => items.forEach(links.copyLink),
        share: () => items.forEach(links.share),
      };
      // A snooze may yet be cancelled.
      if (action !== 'snooze') setSelection(null);
      effects[action]();
    },
    showMenu: item => setOpened({ items: [item], sheet: 'menu' }),
    filterByLabel: actions.filterByLabel,
  };

  const [first] = opened.items;
  const close = () => setOpened({ items: opened.items });
  return (
    <CommandsContext value={commands}>
      {children}
      {first && (
        <>
          <ActionSheet
            visible={opened.sheet === 'menu'}
            onClose={close}
            title={`${first.repo.fullName} #${first.row.number}`}
            message={withEmoji(first.row.title)}
            actions={menuFor(first).map(action => ({
              label: t(`lists.actions.${action}`),
              icon: actionLooks[action].icon,
              half: true,
              onPress: () => commands.run(action, [first]),
            }))}
          />
          <SnoozeSheet
            visible={opened.sheet === 'snooze'}
            items={opened.items}
            onClose={close}
            onSnooze={until => {
              setSelection(null);
              actions.snooze(
                opened.items.map(({ key }) => key),
                until,
              );
            }}
          />
        </>
      )}
    </CommandsContext>
  );
}
