import { EVENT_SETTINGS } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import { SettingChoice, SettingSwitch } from '../../../shared/settings';
import { useSetting } from '../../../shared/tracker';
import { SectionCard } from '../../../shared/ui';

const ABOUT_ME = ['mention', 'reviewRequest', 'assignment'] as const;
const ACTIVITY = [
  'newItem',
  'comment',
  'status',
  'merge',
  'close',
  'reopen',
] as const;
const VERDICTS = ['approval', 'changesRequested'] as const;

export function EventCards() {
  const { t } = useTranslation();
  const [beta] = useSetting('syncReviews');
  const labels = {
    off: t('alerts.reach.off'),
    involved: t('alerts.reach.involved'),
    all: t('alerts.reach.all'),
  };
  return (
    <>
      <SectionCard
        icon="alternate-email"
        title={t('alerts.aboutYou.title')}
        help={t('alerts.aboutYou.help')}
      >
        {ABOUT_ME.map(event => (
          <SettingSwitch
            key={event}
            setting={EVENT_SETTINGS[event]}
            label={t(`alerts.events.${event}`)}
          />
        ))}
      </SectionCard>
      <SectionCard
        icon="bolt"
        title={t('alerts.activity.title')}
        help={t('alerts.activity.help')}
      >
        {ACTIVITY.map(event => (
          <SettingChoice
            key={event}
            setting={EVENT_SETTINGS[event]}
            label={t(`alerts.events.${event}`)}
            help={
              event === 'status' ? t('alerts.activity.statusHelp') : undefined
            }
            labels={labels}
          />
        ))}
        {VERDICTS.map(event => (
          <SettingChoice
            key={event}
            setting={EVENT_SETTINGS[event]}
            label={t(`alerts.events.${event}`)}
            help={beta ? undefined : t('alerts.activity.needsBeta')}
            labels={labels}
          />
        ))}
      </SectionCard>
    </>
  );
}
