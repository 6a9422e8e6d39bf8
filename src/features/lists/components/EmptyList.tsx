import type { ComponentProps } from 'react';
import { hasBacklog } from '../../../core/store/backlog';
import { useTranslation } from '../../../i18n';
import { useRootNavigation } from '../../../shared/navigation';
import { useSync } from '../../../shared/sync';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import { StateCard } from '../../../shared/ui';
import { emptyReason, type EmptyReason } from '../emptyReason';
import type { ListView } from '../filter';
import { useRefresh } from '../hooks/useRefresh';
import { CaughtUp } from './CaughtUp';

type Look = Pick<ComponentProps<typeof StateCard>, 'kind' | 'icon' | 'action'>;

export function EmptyList({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { store } = useTracker();
  const { online } = useSync();
  const refresh = useRefresh();
  const reason = useSnapshot(snapshot =>
    emptyReason(snapshot, view, {
      online,
      incomplete: hasBacklog(store, view.kind),
    }),
  );
  if (reason === 'caughtUp') return <CaughtUp view={view} />;
  if (reason === 'opening')
    return <StateCard kind="loading" title={t('common.loading')} />;

  const retry = { label: t('common.retry'), onPress: refresh };
  const repositories = {
    label: t('lists.empty.chooseRepositories'),
    onPress: () => navigate('Repositories'),
  };
  const looks: Record<Exclude<EmptyReason, 'caughtUp' | 'opening'>, Look> = {
    syncing: { kind: 'loading' },
    searching: { kind: 'loading' },
    offline: { icon: 'cloud-off' },
    firstSyncFailed: { kind: 'error', icon: 'sync-problem' },
    notSynced: { icon: 'sync', action: retry },
    serversOff: {
      icon: 'dns',
      action: {
        label: t('lists.empty.openServers'),
        onPress: () => navigate('Servers'),
      },
    },
    noRepositories: { action: repositories },
    allHidden: { icon: 'visibility-off', action: repositories },
    noPulls: { icon: 'merge' },
    noIssues: { icon: 'adjust' },
    hiddenSections: {
      icon: 'visibility-off',
      action: { label: t('filter.hidden.show'), onPress: view.showHidden },
    },
    noMatch: {
      icon: 'search',
      action: { label: t('lists.empty.clear'), onPress: view.clear },
    },
    nothingUnread: { icon: 'done-all' },
    nothingWaiting: { icon: 'hourglass-empty' },
  };
  return (
    <StateCard
      title={t(`lists.empty.${reason}.title`)}
      message={t(`lists.empty.${reason}.help`)}
      {...looks[reason]}
    />
  );
}
