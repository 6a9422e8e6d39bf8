import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { present } from '../../../core/model/collections';
import type { ItemKey } from '../../../core/model/item';
import { SWIPE_ACTIONS } from '../../../core/model/settings/display';
import { t } from '../../../i18n';
import { useShortcuts } from '../../../shared/keys';
import { stylesHook } from '../../../shared/theme';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import { ActionButton } from '../rows/ActionButton';
import { actionOn, type RowAction } from '../rows/rowActions';
import { useRowCommands } from '../rows/RowCommands';
import { useSetSelection } from './Selection';

function useItems(keys: ReadonlySet<ItemKey>) {
  // The compiler would not look the items up again when they change.
  'use no memo';
  const tracker = useTracker();
  useSnapshot(snapshot => snapshot.items);
  return present([...keys].map(tracker.item));
}

/** Stands in for the tab bar while rows are being selected. */
export function SelectionBar({ keys }: { keys: ReadonlySet<ItemKey> }) {
  const styles = useStyles();
  const { run } = useRowCommands();
  const setSelection = useSetSelection();
  const items = useItems(keys);

  const onAll = (action: RowAction) => () =>
    items.length > 0 && run(action, items);
  useShortcuts({
    close: () => setSelection(null),
    done: onAll('done'),
    read: onAll('read'),
    unread: onAll('unread'),
    mute: onAll(actionOn(items, 'mute')),
    snooze: onAll('snooze'),
    snoozeUntil: onAll('snooze'),
    star: onAll(actionOn(items, 'star')),
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const button = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelection(null);
      return true;
    });
    return () => button.remove();
  }, [setSelection]);

  return (
    <SafeAreaView
      edges={['bottom']}
      role="toolbar"
      aria-label={t('lists.selection.actions')}
      style={styles.bar}
    >
      {SWIPE_ACTIONS.map(name => {
        const action = items.length > 0 ? actionOn(items, name) : name;
        return (
          <ActionButton
            key={name}
            action={action}
            ink="text"
            disabled={items.length === 0}
            style={styles.action}
            onPress={() => run(action, items)}
          />
        );
      })}
    </SafeAreaView>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  action: { flex: 1, minHeight: 54 },
}));
