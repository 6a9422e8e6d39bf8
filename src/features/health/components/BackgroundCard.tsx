import { useTranslation } from '../../../i18n';
import {
  background,
  type BackgroundStatus,
} from '../../../platform/background';
import { useRootNavigation } from '../../../shared/navigation';
import { useDeviceQuery } from '../../../shared/sync';
import type { Tone } from '../../../shared/theme';
import { useAttempt, useSetting } from '../../../shared/tracker';
import { Banner, SectionCard, Text } from '../../../shared/ui';

const tones: Record<BackgroundStatus, Tone> = {
  allowed: 'success',
  limited: 'warning',
  denied: 'warning',
  restricted: 'warning',
  tabOnly: 'accent',
};

export function BackgroundCard() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const navigation = useRootNavigation();
  const [wanted] = useSetting('backgroundSync');
  const [wifiOnly] = useSetting('backgroundWifiOnly');
  const { data: status } = useDeviceQuery(
    ['background-status'],
    background.status,
  );
  const { openSettings } = background;
  const fixable = status === 'limited' || status === 'denied';

  return (
    <SectionCard padded icon="schedule" title={t('health.background.title')}>
      {!wanted && (
        <Banner
          tone="warning"
          title={t('health.background.off')}
          message={t('health.background.offHelp')}
          action={{
            label: t('health.background.change'),
            onPress: () => navigation.navigate('SyncSettings'),
          }}
        />
      )}
      {status && (
        <Banner
          tone={tones[status]}
          title={t(`health.status.${status}.title`)}
          message={t(`health.status.${status}.help`)}
          action={
            fixable && openSettings
              ? {
                  label: t('alerts.permission.openSettings'),
                  onPress: () => attempt(openSettings()),
                }
              : undefined
          }
        />
      )}
      <Text variant="caption" tone="quiet">
        {t('health.background.bestCase')}
      </Text>
      {wanted && wifiOnly && (
        <Text variant="caption" tone="quiet">
          {t('health.background.wifiOnly')}
        </Text>
      )}
    </SectionCard>
  );
}
