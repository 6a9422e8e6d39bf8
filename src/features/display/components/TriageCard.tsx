import { t } from '../../../i18n';
import { SettingChoice, SettingSwitch } from '../../../shared/settings';
import { SectionCard } from '../../../shared/ui';

export function TriageCard() {
  return (
    <SectionCard
      icon="keyboard"
      title={t('keys.settings.title')}
      help={t('keys.settings.help')}
    >
      <SettingChoice
        setting="goToNext"
        label={t('keys.settings.goToNext')}
        help={t('keys.settings.goToNextHelp')}
        labels={{
          auto: t('keys.settings.auto'),
          always: t('keys.settings.always'),
          never: t('keys.settings.never'),
        }}
      />
      <SettingSwitch
        setting="keyboardShortcuts"
        label={t('keys.title')}
        help={t('keys.settings.shortcutsHelp')}
      />
    </SectionCard>
  );
}
