import { useTranslation } from '../../../i18n';
import { useRootNavigation } from '../../../shared/navigation';
import { useSnapshot } from '../../../shared/tracker';
import { StateCard } from '../../../shared/ui';
import type { ListView } from '../filter';

export function EmptyList({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const opening = useSnapshot(({ phase }) => phase !== 'ready');
  const filling = useSnapshot(
    ({ syncing, progress, servers, statuses }) =>
      syncing &&
      (progress !== null ||
        servers.some(
          ({ id, enabled }) => enabled && !statuses[id]?.lastSyncAt,
        )),
  );

  if (opening) {
    return <StateCard kind="loading" title={t('common.loading')} />;
  }
  if (view.total === 0) {
    return filling ? (
      <StateCard
        kind="loading"
        title={t('lists.empty.loading')}
        message={t('lists.empty.loadingHelp')}
      />
    ) : (
      <StateCard
        title={t('lists.empty.title')}
        action={{
          label: t('lists.empty.action'),
          onPress: () => navigation.navigate('Repositories'),
        }}
      />
    );
  }
  if (view.searching) {
    return <StateCard kind="loading" title={t('lists.empty.searching')} />;
  }
  return view.filtered ? (
    <StateCard
      icon="search"
      title={t('lists.empty.noMatch')}
      message={t('lists.empty.noMatchHelp')}
      action={{ label: t('lists.empty.clear'), onPress: view.clear }}
    />
  ) : (
    <StateCard
      icon="visibility-off"
      title={t('lists.empty.hidden')}
      action={{
        label: t('lists.empty.hiddenAction'),
        onPress: () => navigation.navigate('Display'),
      }}
    />
  );
}
