import { StyleSheet } from 'react-native';
import { oldestSyncAt } from '../../../core/model/snapshot';
import { useTranslation } from '../../../i18n';
import { relativeTime, useNow } from '../../../shared/item';
import { useSync } from '../../../shared/sync';
import { space } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Banner } from '../../../shared/ui';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { online } = useSync();
  const lastSync = useSnapshot(oldestSyncAt);
  const now = useNow();
  if (online) {
    return null;
  }
  const title =
    lastSync === null
      ? t('lists.sync.never')
      : t('lists.sync.last', { time: relativeTime(lastSync, now) });
  return (
    <Banner tone="quiet" icon="cloud-off" title={title} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginTop: space.sm },
});
