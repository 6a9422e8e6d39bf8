import { useState } from 'react';
import { FlatList } from 'react-native';
import type { HistoryEntry } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useTracker } from '../../../shared/tracker';
import { Page, Segments, StateCard } from '../../../shared/ui';
import { FewerSheet } from '../components/FewerSheet';
import { HistoryRow } from '../components/HistoryRow';
import { useHistory } from '../hooks/useHistory';
import { remediesFor, type Remedy } from '../remedies';

const FILTERS = ['all', 'alerted', 'held'] as const;

const filterOf = ({ outcome }: HistoryEntry) =>
  ['alerted', 'summary', 'digest'].includes(outcome) ? 'alerted' : 'held';

export function AlertHistoryScreen({
  navigation,
}: ScreenProps<'AlertHistory'>) {
  const { t } = useTranslation();
  return (
    <Page
      layout="column"
      title={t('alerts.history.title')}
      subtitle={t('alerts.history.subtitle')}
      onBack={navigation.goBack}
    >
      <History />
    </Page>
  );
}

function History() {
  const { t } = useTranslation();
  const { status, retry, entries } = useHistory();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const tracker = useTracker();
  const [fewer, setFewer] = useState({
    visible: false,
    remedies: [] as Remedy[],
  });
  const offerFewer = (entry: HistoryEntry) =>
    setFewer({ visible: true, remedies: remediesFor(tracker, entry) });

  if (status === 'pending')
    return <StateCard kind="loading" title={t('common.loading')} />;
  if (status === 'error') {
    return (
      <StateCard
        kind="error"
        title={t('alerts.history.unreadable')}
        action={{ label: t('common.retry'), onPress: () => retry() }}
      />
    );
  }
  if (entries.length === 0) {
    return (
      <StateCard
        icon="history"
        title={t('alerts.history.empty')}
        message={t('alerts.history.emptyHelp')}
      />
    );
  }

  const under = (value: typeof filter) =>
    entries.filter(entry => value === 'all' || filterOf(entry) === value);
  return (
    <>
      <Segments
        label={t('alerts.history.filter')}
        value={filter}
        onChange={setFilter}
        options={FILTERS.map(value => ({
          value,
          label: t(`alerts.history.${value}`),
          count: under(value).length,
        }))}
      />
      <FlatList
        data={under(filter)}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <HistoryRow
            entry={item}
            onFewer={filterOf(item) === 'alerted' ? offerFewer : undefined}
          />
        )}
        ListEmptyComponent={
          <StateCard icon="history" title={t('alerts.history.noneSuch')} />
        }
      />
      <FewerSheet
        {...fewer}
        onClose={() => setFewer({ ...fewer, visible: false })}
      />
    </>
  );
}
