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
  'approval',
  'changesRequested',
] as const;

export function EventCards() {
  const { t } = useTranslation();
  const [beta] = useSetting('syncReviews');
  const labels = {
    off: t('alerts.reach.off'),
    involved: t('alerts.reach.involved'),
    all: t('alerts.reach.all'),
  };
  const needsBeta = beta ? undefined : t('alerts.activity.needsBeta');
  const help: Partial<Record<(typeof ACTIVITY)[number], string>> = {
    status: t('alerts.activity.statusHelp'),
    approval: needsBeta,
    changesRequested: needsBeta,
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
            help={help[event]}
            labels={labels}
          />
        ))}
      </SectionCard>
    </>
  );
}
