import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { relativeTime, useNow } from '../../../shared/item';
import { useRootNavigation } from '../../../shared/navigation';
import { useSync } from '../../../shared/sync';
import { fonts } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { IconButton, ProgressBar, Text, TopBar } from '../../../shared/ui';
import { useLastSync } from '../hooks/useLastSync';
import { useRefresh } from '../hooks/useRefresh';

export function ListsTopBar({ onMarkRead }: { onMarkRead: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const progress = useSnapshot(snapshot => snapshot.progress);
  const { busy } = useSync();
  const refresh = useRefresh();
  const [only, second] = servers;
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
              onPress={onMarkRead}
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

function SyncStatus() {
  const { t } = useTranslation();
  const now = useNow();
  const { busy, online } = useSync();
  const progress = useSnapshot(snapshot => snapshot.progress);
  const lastSync = useLastSync();

  function describe() {
    if (busy) {
      return progress
        ? t('lists.sync.progress', { ...progress })
        : t('lists.sync.busy');
    }
    if (!online) {
      return t('lists.sync.offline');
    }
    return lastSync === null
      ? t('lists.sync.never')
      : t('lists.sync.done', { time: relativeTime(lastSync, now) });
  }

  return (
    <Text
      testID="sync-status"
      aria-busy={busy}
      variant="chip"
      tone="quiet"
      numberOfLines={1}
      style={styles.status}
    >
      {describe()}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  status: { ...fonts.semiBold, maxWidth: '100%' },
});
