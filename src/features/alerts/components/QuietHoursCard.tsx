import moment from 'moment';
import { useState } from 'react';
import { isQuiet } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import { useNow } from '../../../shared/item';
import { SettingSwitch } from '../../../shared/settings';
import { useSnapshot } from '../../../shared/tracker';
import { LinkRow, SectionCard } from '../../../shared/ui';
import { spanText, WEEK } from '../quietWeek';
import { QuietDaySheet } from './QuietDaySheet';

export function QuietHoursCard() {
  const { t } = useTranslation();
  const now = useNow();
  const settings = useSnapshot(snapshot => snapshot.settings);
  // The count gives each opening a fresh form.
  const [sheet, setSheet] = useState({ day: 0, visible: false, count: 0 });
  return (
    <SectionCard
      icon="bedtime"
      title={t('alerts.quiet.title')}
      help={t('alerts.quiet.help')}
    >
      <SettingSwitch
        setting="quietHours"
        label={t('alerts.quiet.use')}
        help={isQuiet(settings, now) ? t('alerts.quiet.now') : undefined}
      />
      {settings.quietHours && (
        <>
          {WEEK.map(day => (
            <LinkRow
              key={day}
              label={moment.weekdays(day)}
              help={spanText(settings.quietWeek[day])}
              cue="edit"
              onPress={() =>
                setSheet({ day, visible: true, count: sheet.count + 1 })
              }
            />
          ))}
          <SettingSwitch
            setting="quietAllowsUrgent"
            label={t('alerts.quiet.allowUrgent')}
          />
        </>
      )}
      <QuietDaySheet
        key={sheet.count}
        day={sheet.day}
        visible={sheet.visible}
        onClose={() => setSheet(last => ({ ...last, visible: false }))}
      />
    </SectionCard>
  );
}
