import { StyleSheet, View } from 'react-native';
import type { HistoryEntry, Outcome } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import { useTimeText, withEmoji } from '../../../shared/item';
import { useOpenItem } from '../../../shared/navigation';
import { space, stylesHook, type Tone } from '../../../shared/theme';
import { Chip, Text, Touchable, type IconName } from '../../../shared/ui';

const looks: Record<Outcome, { icon: IconName; tone?: Tone }> = {
  alerted: { icon: 'notifications-active', tone: 'success' },
  summary: { icon: 'notifications-active', tone: 'success' },
  quietHours: { icon: 'bedtime', tone: 'accent' },
  muted: { icon: 'notifications-off' },
  snoozed: { icon: 'snooze' },
  repoSilenced: { icon: 'folder' },
  ignoredAuthor: { icon: 'block' },
  eventOff: { icon: 'tune' },
  notInvolved: { icon: 'person' },
  read: { icon: 'done-all' },
  noPermission: { icon: 'warning', tone: 'warning' },
  blockedBySystem: { icon: 'warning', tone: 'warning' },
};

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const { row } = useStyles();
  const openItem = useOpenItem();
  const { key, ref, title, type: event, actor, ci, at, outcome } = entry;
  const time = useTimeText(at);
  return (
    <Touchable testID="history-entry" style={row} onPress={() => openItem(key)}>
      <View style={styles.line}>
        <Text variant="meta" tone="quiet" numberOfLines={1} style={styles.ref}>
          {ref}
        </Text>
        <Text variant="caption" tone="quiet">
          {time}
        </Text>
      </View>
      <Text variant="label" numberOfLines={2}>
        {withEmoji(title)}
      </Text>
      <View style={styles.line}>
        <Text variant="caption" style={styles.what}>
          {event === 'status'
            ? t(ci === 'success' ? 'alerts.ci.passed' : 'alerts.ci.failed')
            : t(`alerts.did.${event}`, { who: actor ?? 'ghost' })}
        </Text>
        <Chip label={t(`alerts.outcomes.${outcome}`)} {...looks[outcome]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 3,
  },
  ref: { flex: 1 },
  what: { flexShrink: 1 },
});

const useStyles = stylesHook(({ colors }) => ({
  row: {
    gap: 3,
    padding: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
