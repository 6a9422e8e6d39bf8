import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useShortcuts } from '../../../shared/keys';
import { useRootNavigation } from '../../../shared/navigation';
import { useSync } from '../../../shared/sync';
import { useSnapshot } from '../../../shared/tracker';
import { Button, IconButton, ProgressBar, TopBar } from '../../../shared/ui';
import { useMarkAllRead } from '../hooks/useMarkAllRead';
import { useRefresh } from '../hooks/useRefresh';
import { useSelection, useSetSelection } from '../selection/Selection';
import { SyncStatus } from './SyncStatus';

/** `listed` gives all that the list in front matches. */
export function ListsTopBar({ listed }: { listed: () => readonly Item[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const progress = useSnapshot(snapshot => snapshot.progress);
  const { busy } = useSync();
  const refresh = useRefresh();
  const markAllRead = useMarkAllRead();
  const selected = useSelection();
  const setSelection = useSetSelection();
  const [only, second] = servers;
  useShortcuts({
    // The next key does not wait for the sync.
    refresh() {
      void refresh();
    },
  });

  if (selected) {
    return (
      <TopBar
        title={t('lists.selection.count', { amount: selected.size })}
        subtitle={<SyncStatus />}
        left={
          <IconButton
            icon="close"
            label={t('lists.selection.stop')}
            onPress={() => setSelection(null)}
          />
        }
        right={
          <Button
            variant="bare"
            label={t('lists.selection.all')}
            onPress={() =>
              setSelection(new Set(listed().map(({ key }) => key)))
            }
          />
        }
      />
    );
  }
  return (
    <View>
      <TopBar
        title={
          only && !second
            ? only.login
            : t('lists.servers', { count: servers.length })
        }
        subtitle={<SyncStatus />}
        left={
          <IconButton
            icon="refresh"
            label={t('lists.refresh')}
            busy={busy}
            repeatable
            onPress={refresh}
          />
        }
        right={
          <>
            <IconButton
              icon="done-all"
              label={t('lists.actions.readList')}
              onPress={() => markAllRead(listed())}
            />
            <IconButton
              icon="settings"
              label={t('lists.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      {progress && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('lists.sync.progressName')}
            value={progress.done}
            max={progress.total}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, right: 0, bottom: -1 },
});
