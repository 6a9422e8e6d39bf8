import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NIGHT, type QuietSpan } from '../../../core/model/settings/alerts';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';
import { Button, DateTimeField, Pill, Sheet, Text } from '../../../shared/ui';
import { minutesOf, spanText, timeAt, WEEK } from '../quietWeek';

const MODES = ['setTimes', 'allDay', 'none'] as const;
const ENDS = ['from', 'to'] as const;

function modeOf(span: QuietSpan | null | undefined): (typeof MODES)[number] {
  if (!span) return 'none';
  return span.allDay ? 'allDay' : 'setTimes';
}

interface Props {
  day: number;
  visible: boolean;
  onClose: () => void;
}

export function QuietDaySheet({ day, visible, onClose }: Props) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const [week] = useSetting('quietWeek');
  const saved = week[day];
  const [mode, setMode] = useState(modeOf(saved));
  const [{ from, to }, setTimes] = useState<Partial<QuietSpan>>(
    saved && saved.from !== saved.to ? saved : NIGHT,
  );
  const [days, setDays] = useState([day]);

  const times = { from, to };
  const typed =
    from === undefined || to === undefined ? undefined : { from, to };
  const incomplete = mode === 'setTimes' && !typed;

  async function save() {
    const quietWeek = week.map((old, each) => {
      if (!days.includes(each)) return old;
      // The day keeps its night, or the next morning would become loud.
      const allDay: QuietSpan = { from: 0, to: 0, ...old, allDay: true };
      return { setTimes: typed ?? old, allDay, none: null }[mode];
    });
    await tracker.updateSettings({ quietWeek });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={moment.weekdays(day)}
      footer={
        <Button
          label={t('common.save')}
          disabled={incomplete || days.length === 0}
          onPress={() => attempt(save())}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t('alerts.quiet.title')}
        style={styles.row}
      >
        {MODES.map(each => (
          <Pill
            key={each}
            role="radio"
            label={t(`alerts.quiet.${each}`)}
            selected={each === mode}
            onPress={() => setMode(each)}
          />
        ))}
      </View>
      {mode === 'setTimes' && (
        <>
          <View style={styles.row}>
            {ENDS.map(end => (
              <DateTimeField
                key={end}
                mode="time"
                label={t(`alerts.quiet.${end}`)}
                value={
                  times[end] === undefined ? undefined : timeAt(times[end])
                }
                error={
                  times[end] === undefined
                    ? t('alerts.quiet.needsTime')
                    : undefined
                }
                onChange={time =>
                  setTimes({ ...times, [end]: time && minutesOf(time) })
                }
                style={styles.time}
              />
            ))}
          </View>
          {typed && (
            <Text variant="caption" tone="quiet">
              {spanText(typed)}
            </Text>
          )}
        </>
      )}
      <Text variant="meta" style={styles.heading}>
        {t('alerts.quiet.applyTo')}
      </Text>
      <View style={styles.row}>
        {WEEK.map(each => (
          <Pill
            key={each}
            role="checkbox"
            label={moment.weekdaysShort(each)}
            aria-label={moment.weekdays(each)}
            selected={days.includes(each)}
            style={styles.day}
            onPress={() =>
              setDays(
                days.includes(each)
                  ? days.filter(other => other !== each)
                  : [...days, each],
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  time: { flexGrow: 1, flexBasis: 130 },
  day: { minWidth: '23%' },
  heading: { marginTop: space.sm },
});
