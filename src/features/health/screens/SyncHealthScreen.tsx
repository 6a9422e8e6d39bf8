import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useSync } from '../../../shared/sync';
import { IconButton, Page } from '../../../shared/ui';
import { BackgroundCard } from '../components/BackgroundCard';
import { QuotaCard } from '../components/QuotaCard';
import { RunsCard } from '../components/RunsCard';

export function SyncHealthScreen({ navigation }: ScreenProps<'SyncHealth'>) {
  const { t } = useTranslation();
  const { syncNow, busy } = useSync();
  return (
    <Page
      title={t('health.title')}
      onBack={navigation.goBack}
      right={
        <IconButton
          icon="refresh"
          label={t('health.syncNow')}
          busy={busy}
          onPress={() => syncNow('pull')}
        />
      }
    >
      <BackgroundCard />
      <QuotaCard />
      <RunsCard />
    </Page>
  );
}
