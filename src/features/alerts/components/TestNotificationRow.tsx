import { sendTest } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import { notifier } from '../../../platform/notifier';
import {
  useAskPermission,
  useNotificationPermission,
} from '../../../shared/sync';
import { useAttempt } from '../../../shared/tracker';
import { LinkRow, useToast } from '../../../shared/ui';

export function TestNotificationRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const permission = useNotificationPermission();
  const ask = useAskPermission();

  async function send() {
    if (permission === 'undetermined') await ask();
    if ((await notifier.permission()) !== 'granted') {
      toast({ message: t('alerts.test.refused'), tone: 'danger' });
      return;
    }
    await sendTest(notifier);
    toast({ message: t('alerts.test.sent') });
  }

  return (
    <LinkRow
      icon="notifications-active"
      label={t('alerts.test.send')}
      cue={null}
      onPress={() => attempt(send())}
    />
  );
}
