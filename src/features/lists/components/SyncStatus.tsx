import { StyleSheet } from 'react-native';
import { oldestSyncAt } from '../../../core/model/snapshot';
import { useTranslation } from '../../../i18n';
import { relativeTime, useNow } from '../../../shared/item';
import { useSync } from '../../../shared/sync';
import { fonts } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Text } from '../../../shared/ui';

export function SyncStatus() {
  const { t } = useTranslation();
  const now = useNow();
  const { busy, online } = useSync();
  const progress = useSnapshot(snapshot => snapshot.progress);
  const lastSync = useSnapshot(oldestSyncAt);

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
  status: { ...fonts.semiBold, maxWidth: '100%' },
});
