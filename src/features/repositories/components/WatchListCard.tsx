import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverName } from '../../../core/model/server';
import type { Snapshot } from '../../../core/model/snapshot';
import type { SyncRun } from '../../../core/model/syncRun';
import { useTranslation } from '../../../i18n';
import { SettingSwitch } from '../../../shared/settings';
import { useSync } from '../../../shared/sync';
import { space } from '../../../shared/theme';
import {
  runProblemText,
  useSnapshot,
  useTracker,
} from '../../../shared/tracker';
import { LinkRow, SectionCard, Spinner, useToast } from '../../../shared/ui';

export function WatchListCard() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const tracker = useTracker();
  const toast = useToast();
  const anyEnabled = useSnapshot(({ servers }) =>
    servers.some(server => server.enabled),
  );
  const [refreshing, setRefreshing] = useState(false);

  function failureText(run: SyncRun, { servers, statuses }: Snapshot) {
    if (run.outcome !== 'done') return runProblemText(run, servers);
    const text = t('notices.gaps.refused.title');
    return servers
      .filter(
        ({ id, enabled }) =>
          enabled && statuses[id]?.watchListGap === 'refused',
      )
      .map(server => t('servers.about', { server: serverName(server), text }))
      .join('\n');
  }

  async function refresh() {
    if (refreshing) {
      return;
    }
    setRefreshing(true);
    const run = await syncNow('pull', { watchList: true });
    setRefreshing(false);
    const failure = failureText(run, tracker.snapshot());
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
