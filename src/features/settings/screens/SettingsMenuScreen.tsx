import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { SettingChoice } from '../../../shared/settings';
import { useNotificationPermission } from '../../../shared/sync';
import { useSnapshot } from '../../../shared/tracker';
import { Chip, LinkRow, Page, SectionCard } from '../../../shared/ui';
import { ClearCacheRow } from '../components/ClearCacheRow';
import { PageLink } from '../components/PageLink';
import { ResetRow } from '../components/Reset';
import { ExportRow, ImportRow } from '../components/TransferRows';
import { mutedItems, snoozedItems, useKnownItems } from '../quietItems';
import { VERSION } from '../version';

export function SettingsMenuScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const servers = useSnapshot(snapshot => snapshot.servers.length);
  const troubled = useSnapshot(snapshot =>
    snapshot.servers.some(
      ({ id, enabled, tokenRejected }) =>
        enabled && (tokenRejected || snapshot.statuses[id]?.lastError),
    ),
  );
  const repositories = useSnapshot(snapshot => snapshot.repositories.length);
  const minutes = useSnapshot(snapshot => snapshot.settings.syncIntervalMin);
  const items = useKnownItems();
  const refused = useNotificationPermission() === 'denied';

  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <SectionCard
        icon="sync"
        title={t('settings.sources.title')}
        help={t('settings.sources.help')}
      >
        <PageLink
          to="Servers"
          icon="dns"
          value={troubled ? undefined : String(servers)}
          trailing={
            troubled && (
              <Chip tone="danger" label={t('settings.needsAttention')} />
            )
          }
        />
        <PageLink
          to="Repositories"
          icon="folder"
          value={String(repositories)}
        />
        <PageLink
          to="SyncSettings"
          icon="tune"
          value={t('settings.every', { minutes })}
        />
        <PageLink to="SyncHealth" icon="monitor-heart" />
      </SectionCard>
      <SectionCard
        icon="filter-list"
        title={t('settings.lists.title')}
        help={t('settings.lists.help')}
      >
        <PageLink to="Display" icon="palette" />
        <PageLink to="Labels" icon="label" />
        <PageLink to="SavedViews" icon="bookmark" />
      </SectionCard>
      <SectionCard
        icon="notifications-active"
        title={t('settings.alerts.title')}
        help={t('settings.alerts.help')}
      >
        <PageLink
          to="Notifications"
          icon="notifications"
          trailing={
            refused && (
              <Chip tone="warning" label={t('settings.notificationsOff')} />
            )
          }
        />
        <PageLink to="AlertHistory" icon="history" />
        <PageLink
          to="Snoozed"
          icon="snooze"
          value={String(snoozedItems(items).length)}
        />
        <PageLink
          to="Muted"
          icon="notifications-off"
          value={String(mutedItems(items).length)}
        />
      </SectionCard>
      <SectionCard icon="archive" title={t('data.title')} help={t('data.help')}>
        <ExportRow />
        <ImportRow />
        <ClearCacheRow />
        <ResetRow />
      </SectionCard>
      <SectionCard
        icon="settings"
        title={t('settings.app.title')}
        help={t('settings.app.help')}
      >
        <SettingChoice
          setting="language"
          icon="translate"
          label={t('settings.language.label')}
          labels={{
            system: t('settings.language.system'),
            en: t('settings.language.en'),
            zh: t('settings.language.zh'),
          }}
        />
        <PageLink to="Privacy" icon="shield" />
        <LinkRow icon="info" label={t('settings.version')} value={VERSION} />
      </SectionCard>
    </Page>
  );
}
