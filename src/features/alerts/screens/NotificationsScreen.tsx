import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { SettingChoice } from '../../../shared/settings';
import { LinkRow, Page, SectionCard } from '../../../shared/ui';
import { EventCards } from '../components/EventCards';
import { IgnoredAuthorsCard } from '../components/IgnoredAuthorsCard';
import { PermissionBanner } from '../components/PermissionBanner';
import { PrivateServersCard } from '../components/PrivateServersCard';
import { QuietHoursCard } from '../components/QuietHoursCard';
import { SilencedReposCard } from '../components/SilencedReposCard';
import { TestNotificationRow } from '../components/TestNotificationRow';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('alerts.title')} onBack={navigation.goBack}>
      <PermissionBanner />
      <SectionCard>
        <SettingChoice
          setting="badgeSource"
          icon="mark-chat-unread"
          label={t('alerts.badge.label')}
          labels={{
            all: t('alerts.badge.all'),
            involved: t('alerts.badge.involved'),
            myTurn: t('alerts.badge.myTurn'),
            off: t('common.off'),
          }}
        />
        <LinkRow
          icon="history"
          label={t('alerts.history.title')}
          onPress={() => navigation.navigate('AlertHistory')}
        />
        <TestNotificationRow />
      </SectionCard>
      <EventCards />
      <QuietHoursCard />
      <IgnoredAuthorsCard />
      <SilencedReposCard />
      <PrivateServersCard />
    </Page>
  );
}
