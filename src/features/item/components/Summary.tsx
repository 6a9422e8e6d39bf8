import { StyleSheet, View } from 'react-native';
import { webUrlOf, type Item } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useOpenOnWeb } from '../../../shared/navigation';
import {
  snoozeText,
  StateChip,
  TurnText,
  useNow,
  useTimeText,
  withEmoji,
} from '../../../shared/item';
import { fonts, space } from '../../../shared/theme';
import { Chip, Icon, Text, Touchable, type IconName } from '../../../shared/ui';
import { Wrap } from './Block';
import { Byline } from './Byline';

export function Summary({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { row, muted, snoozedUntil } = item;
  const { pull, assignees, milestone } = row;
  const now = useNow();
  const opened = useTimeText(row.createdAt);
  const openOnWeb = useOpenOnWeb();
  return (
    <View style={styles.summary}>
      <Touchable
        role="link"
        feedback="shrink"
        onPress={() => openOnWeb(webUrlOf(item))}
      >
        <Text role="heading" style={styles.title}>
          {withEmoji(row.title)}
        </Text>
      </Touchable>
      <Wrap>
        <StateChip row={row} />
        <TurnText item={item} />
        {muted && <Chip icon="notifications-off" label={t('item.muted')} />}
        {snoozedUntil !== null && (
          <Chip icon="snooze" label={snoozeText(snoozedUntil, now)} />
        )}
        <Byline who={row} note={t('item.opened', { time: opened })} />
      </Wrap>
      {pull && (
        <Fact icon="call-merge">{`${pull.head} → ${pull.base} · +${pull.additions} −${pull.deletions}`}</Fact>
      )}
      {!!assignees?.length && (
        <Fact icon="person">
          {t('item.assignees', { names: assignees.join(', ') })}
        </Fact>
      )}
      {!!milestone && (
        <Fact icon="bookmark">{t('item.milestone', { name: milestone })}</Fact>
      )}
    </View>
  );
}

function Fact({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} />
      <Text variant="meta" tone="quiet" style={styles.factText}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingVertical: space.xs },
  title: {
    ...fonts.extraBold,
    fontSize: 18,
    lineHeight: 24,
    paddingVertical: 4,
  },
  fact: { flexDirection: 'row', gap: space.xs },
  factText: { flex: 1 },
});
