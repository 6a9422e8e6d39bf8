import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { SettingSwitch } from '../../../shared/settings';
import { useSync } from '../../../shared/sync';
import { space } from '../../../shared/theme';
import { problemText } from '../../../shared/tracker';
import { LinkRow, SectionCard, Spinner, useToast } from '../../../shared/ui';

export function WatchListCard() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const toast = useToast();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    if (refreshing) {
      return;
    }
    setRefreshing(true);
    const { outcome } = await syncNow('pull', { watchList: true });
    setRefreshing(false);
    toast(
      outcome === 'done'
        ? { message: t('repositories.refreshed') }
        : { message: problemText(outcome), tone: 'danger' },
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
          onPress={refresh}
        />
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  around: { padding: space.gutter, paddingBottom: 0 },
});
