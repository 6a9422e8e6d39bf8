import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { SettingSwitch } from '../../../shared/settings';
import { useSync } from '../../../shared/sync';
import { space } from '../../../shared/theme';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import { LinkRow, SectionCard, Spinner, useToast } from '../../../shared/ui';
import { refreshFailure } from '../refreshFailure';

export function WatchListCard() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const tracker = useTracker();
  const toast = useToast();
  const anyEnabled = useSnapshot(({ servers }) =>
    servers.some(server => server.enabled),
  );
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    if (refreshing) {
      return;
    }
    setRefreshing(true);
    const run = await syncNow('pull', { watchList: true });
    setRefreshing(false);
    const failure = refreshFailure(run, tracker.snapshot());
    toast(
      failure
        ? { message: failure, tone: 'danger' }
        : { message: t('repositories.refreshed') },
    );
  }

  return (
    <View style={styles.around}>
      <SectionCard>
        <SettingSwitch
          setting="autoAddRepos"
          icon="bolt"
          label={t('repositories.autoAdd')}
          help={t('repositories.autoAddHelp')}
        />
        <LinkRow
          icon="refresh"
          cue={null}
          label={t('repositories.refresh')}
          trailing={refreshing && <Spinner />}
          disabled={!anyEnabled}
          onPress={refresh}
        />
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  around: { padding: space.gutter, paddingBottom: 0 },
});
