import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { SettingChoice, SettingSwitch } from '../../../shared/settings';
import { LinkRow, Page, SectionCard } from '../../../shared/ui';
import { EventCards } from '../components/EventCards';
import { IgnoredAuthorsCard } from '../components/IgnoredAuthorsCard';
import { PermissionBanner } from '../components/PermissionBanner';
import { PresetsCard } from '../components/PresetsCard';
import { PrivateServersCard } from '../components/PrivateServersCard';
import { QuietHoursCard } from '../components/QuietHoursCard';
import { ReposCard } from '../components/ReposCard';
import { TestNotificationRow } from '../components/TestNotificationRow';
import { ViewsCard } from '../components/ViewsCard';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('alerts.title')} onBack={navigation.goBack}>
      <PermissionBanner />
      <PresetsCard />
      <EventCards />
      <ReposCard />
      <ViewsCard />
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
        <SettingSwitch
          setting="replyMarksRead"
          icon="done-all"
          label={t('alerts.replyMarksRead.label')}
          help={t('alerts.replyMarksRead.help')}
        />
        <LinkRow
          icon="history"
          label={t('alerts.history.title')}
          onPress={() => navigation.navigate('AlertHistory')}
        />
        <TestNotificationRow />
      </SectionCard>
      <QuietHoursCard />
      <IgnoredAuthorsCard />
      <PrivateServersCard />
    </Page>
  );
}
