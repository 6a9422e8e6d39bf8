import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { SettingNumber, SettingSwitch } from '../../../shared/settings';
import { useSetting } from '../../../shared/tracker';
import { Page, SectionCard } from '../../../shared/ui';

const SYNC_OPTIONS = [
  'syncInvolved',
  'syncComments',
  'syncStatuses',
  'syncLabels',
  'syncReviews',
  'syncLinks',
] as const;

export function SyncSettingsScreen({
  navigation,
}: ScreenProps<'SyncSettings'>) {
  const { t } = useTranslation();
  const [backgroundSync] = useSetting('backgroundSync');
  return (
    <Page title={t('settings.pages.SyncSettings')} onBack={navigation.goBack}>
      <SectionCard
        icon="schedule"
        title={t('settings.sync.when')}
        help={t('settings.sync.whenHelp')}
      >
        <SettingNumber
          setting="syncIntervalMin"
          label={t('settings.sync.interval')}
          help={t('settings.sync.intervalHelp')}
        />
        <SettingSwitch
          setting="backgroundSync"
          label={t('settings.sync.background')}
          help={t('settings.sync.backgroundHelp')}
        />
        <SettingSwitch
          setting="backgroundWifiOnly"
          label={t('settings.sync.wifiOnly')}
          help={t('settings.sync.wifiOnlyHelp')}
          disabled={!backgroundSync}
        />
      </SectionCard>
      <SectionCard
        icon="sync"
        title={t('settings.sync.what')}
        help={t('settings.sync.whatHelp')}
      >
        {SYNC_OPTIONS.map(option => (
          <SettingSwitch
            key={option}
            setting={option}
            label={t(`settings.sync.${option}`)}
            help={t(`settings.sync.${option}Help`)}
          />
        ))}
      </SectionCard>
      <SectionCard
        icon="history"
        title={t('settings.sync.history')}
        help={t('settings.sync.historyHelp')}
      >
        <SettingNumber
          setting="retentionDays"
          label={t('settings.sync.retention')}
          help={t('settings.sync.retentionHelp')}
        />
      </SectionCard>
    </Page>
  );
}
