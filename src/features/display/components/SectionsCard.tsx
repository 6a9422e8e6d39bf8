import { SECTIONS } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';
import { SectionCard, SwitchRow } from '../../../shared/ui';
import { toggled } from '../toggled';

export function SectionsCard() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const [hidden] = useSetting('hiddenSections');
  return (
    <SectionCard
      icon="view-list"
      title={t('display.sections.title')}
      help={t('display.sections.help')}
    >
      {SECTIONS.map(section => (
        <SwitchRow
          key={section}
          label={t(`filter.sections.${section}`)}
          value={!hidden.includes(section)}
          onChange={shown =>
            attempt(
              tracker.updateSettings(now => ({
                hiddenSections: toggled(now.hiddenSections, section, !shown),
              })),
            )
          }
        />
      ))}
    </SectionCard>
  );
}
