import { EVENT_SETTINGS } from '../../../core/alerts';
import type { EventType } from '../../../core/model/event';
import { useTranslation } from '../../../i18n';
import { SettingChoice, SettingSwitch } from '../../../shared/settings';
import { useSetting } from '../../../shared/tracker';
import { SectionCard } from '../../../shared/ui';

const ABOUT_ME = [
  'mention',
  'reviewRequest',
  'assignment',
  'newCommits',
  'conflict',
  'dequeued',
  'readyToMerge',
] as const;
const ACTIVITY = [
  'newItem',
  'ready',
  'comment',
  'approval',
  'changesRequested',
  'merge',
  'close',
  'reopen',
  'status',
] as const;

export function EventCards() {
  const { t } = useTranslation();
  const [beta] = useSetting('syncReviews');
  const [status] = useSetting('alertStatus');
  const labels = {
    off: t('alerts.reach.off'),
    involved: t('alerts.reach.involved'),
    all: t('alerts.reach.all'),
  };
  const needsBeta = beta ? undefined : t('alerts.activity.needsBeta');
  const help: Partial<Record<EventType, string>> = {
    newCommits: needsBeta ?? t('alerts.aboutYou.newCommitsHelp'),
    readyToMerge: needsBeta,
    approval: needsBeta,
    changesRequested: needsBeta,
    status: t('alerts.activity.statusHelp'),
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
            help={help[event]}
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
        {status !== 'off' && (
          <SettingSwitch
            setting="alertCiPassed"
            label={t('alerts.activity.ciPassed')}
          />
        )}
        <SettingSwitch
          setting="alertBots"
          label={t('alerts.activity.bots')}
          help={t('alerts.activity.botsHelp')}
        />
      </SectionCard>
    </>
  );
}
