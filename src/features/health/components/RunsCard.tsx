import { useEffect } from 'react';
import { View } from 'react-native';
import type { SyncRun } from '../../../core/model/syncRun';
import { useTranslation } from '../../../i18n';
import { dateTime, useNow } from '../../../shared/item';
import { useDeviceQuery } from '../../../shared/sync';
import { space, stylesHook } from '../../../shared/theme';
import {
  runProblemText,
  useSnapshot,
  useTracker,
} from '../../../shared/tracker';
import { Banner, Icon, LinkRow, SectionCard, Text } from '../../../shared/ui';
import { keepEndingEarly } from '../endingEarly';

export function RunsCard() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const syncing = useSnapshot(snapshot => snapshot.syncing);
  const {
    data: runs,
    isError,
    refetch,
  } = useDeviceQuery(['sync-runs'], () => tracker.recentRuns());
  useEffect(() => {
    if (!syncing) refetch();
  }, [syncing, refetch]);

  return (
    <>
      {runs && keepEndingEarly(runs) && (
        <Banner
          tone="warning"
          title={t('health.runs.endingEarly')}
          message={t('health.runs.endingEarlyHelp')}
        />
      )}
      <SectionCard
        icon="history"
        title={t('health.runs.title')}
        help={t('health.runs.help')}
      >
        {runs?.map((run, index) => (
          <RunRow key={index} run={run} />
        ))}
        {runs?.length === 0 && <LinkRow label={t('health.runs.none')} />}
        {isError && (
          <LinkRow
            label={t('health.runs.unreadable')}
            help={t('common.retry')}
            cue="refresh"
            onPress={() => refetch()}
          />
        )}
      </SectionCard>
    </>
  );
}

function RunRow({ run }: { run: SyncRun }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const { trigger, startedAt, durationMs, requests, changes, outcome } = run;
  const done = outcome === 'done';
  const interrupted = outcome === 'stopped' || outcome === 'rateLimited';
  const tone = interrupted ? 'warning' : 'danger';
  const facts = [
    t('health.runs.seconds', {
      amount: (Math.max(0, durationMs) / 1000).toFixed(1),
    }),
    t('health.runs.requests', { count: requests }),
    t('health.runs.changes', { count: changes }),
  ];
  return (
    <View testID="sync-run" style={styles.row}>
      {done ? (
        <Icon name="check-circle" tone="success" />
      ) : (
        <Icon name="sync-problem" tone={tone} />
      )}
      <View style={styles.words}>
        <Text variant="label">{t(`health.triggers.${trigger}`)}</Text>
        <Text variant="caption" tone="quiet">
          {[...facts, ...(done ? [t('health.runs.done')] : [])].join(' · ')}
        </Text>
        {!done && (
          <Text variant="meta" tone={tone}>
            {runProblemText(run, servers)}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="quiet" style={styles.time}>
        {dateTime(startedAt, now)}
      </Text>
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
  time: { maxWidth: '30%', textAlign: 'right' },
}));
