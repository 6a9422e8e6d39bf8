import { useTranslation } from '../../../i18n';
import { notifier } from '../../../platform/notifier';
import {
  useAskPermission,
  useNotificationPermission,
} from '../../../shared/sync';
import { useAttempt } from '../../../shared/tracker';
import { Banner } from '../../../shared/ui';

export function PermissionBanner() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const permission = useNotificationPermission();
  const ask = useAskPermission();
  const { openSettings } = notifier;

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications"
        title={t('alerts.permission.unasked')}
        action={{
          label: t('alerts.permission.allow'),
          onPress: () => attempt(ask()),
        }}
      />
    );
  }
  return (
    permission === 'denied' && (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('alerts.permission.off')}
        message={t(
          openSettings
            ? 'alerts.permission.offHelp'
            : 'alerts.permission.offHelpBrowser',
        )}
        action={
          openSettings && {
            label: t('alerts.permission.openSettings'),
            onPress: () => attempt(openSettings()),
          }
        }
      />
    )
  );
}
