import { StyleSheet, View } from 'react-native';
import type { HistoryEntry, Outcome } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import { describeAlert } from '../../../i18n/describeAlerts';
import { useTimeText, withEmoji } from '../../../shared/item';
import { useOpenItem } from '../../../shared/navigation';
import { space, stylesHook, type Tone } from '../../../shared/theme';
import {
  Button,
  Chip,
  Text,
  Touchable,
  type IconName,
} from '../../../shared/ui';

const looks: Record<Outcome, { icon: IconName; tone?: Tone }> = {
  alerted: { icon: 'notifications-active', tone: 'success' },
  summary: { icon: 'notifications-active', tone: 'success' },
  quietHours: { icon: 'bedtime', tone: 'accent' },
  digest: { icon: 'notifications-active', tone: 'success' },
  dropped: { icon: 'bedtime' },
  muted: { icon: 'notifications-off' },
  snoozed: { icon: 'snooze' },
  repoSilenced: { icon: 'folder' },
  ignoredAuthor: { icon: 'block' },
  eventOff: { icon: 'tune' },
  notInvolved: { icon: 'person' },
  notAboutMe: { icon: 'person' },
  teamOff: { icon: 'tune' },
  bot: { icon: 'smart-toy' },
  onScreen: { icon: 'done-all' },
  read: { icon: 'done-all' },
  noPermission: { icon: 'warning', tone: 'warning' },
  blockedBySystem: { icon: 'warning', tone: 'warning' },
};

interface Props {
  entry: HistoryEntry;
  /** Absent if the entry made no sound. */
  onFewer?: (entry: HistoryEntry) => void;
}

export function HistoryRow({ entry, onFewer }: Props) {
  const { t } = useTranslation();
  const { row } = useStyles();
  const openItem = useOpenItem();
  const { key, ref, title, event, ci, at, outcome } = entry;
  const time = useTimeText(at);
  return (
    <View testID="history-entry" style={row}>
      <Touchable style={styles.words} onPress={() => openItem(key)}>
        <View style={styles.line}>
          <Text
            variant="meta"
            tone="quiet"
            numberOfLines={1}
            style={styles.ref}
          >
            {ref}
          </Text>
          <Text variant="caption" tone="quiet">
            {time}
          </Text>
        </View>
        <Text variant="label" numberOfLines={2}>
          {withEmoji(title)}
        </Text>
        <Text variant="caption">{describeAlert(event, ci)}</Text>
      </Touchable>
      <View style={[styles.line, styles.outcome]}>
        <Chip label={t(`alerts.outcomes.${outcome}`)} {...looks[outcome]} />
        {onFewer && (
          <Button
            variant="bare"
            label={t('alerts.fewer.title')}
            onPress={() => onFewer(entry)}
          />
        )}
      </View>
    </View>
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
  words: { gap: 3, paddingTop: space.gutter, paddingHorizontal: space.gutter },
  outcome: { minHeight: 40, alignContent: 'center', paddingLeft: space.gutter },
});

const useStyles = stylesHook(({ colors }) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
