import { minBy } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { referenceOf, type Item } from '../../core/model/item';
import { TURNS, type Turn } from '../../core/model/turn';
import { withView } from '../../core/query';
import { t } from '../../i18n';
import { relativeTime, turnLooks, useNow } from '../../shared/item';
import { useUpdateList } from '../../shared/listState';
import { visitTo } from '../../shared/navigation';
import { space, stylesHook } from '../../shared/theme';
import { useSnapshot } from '../../shared/tracker';
import {
  Icon,
  IconTile,
  SectionCard,
  StateCard,
  Text,
  Touchable,
} from '../../shared/ui';
import { useShowList } from '../navigation/useShowList';

/** What needs the user, on both tabs, by reason. */
export function TurnSummary() {
  const items = useSnapshot(snapshot => snapshot.items);
  const unread = useSnapshot(
    ({ totals }) => totals.unread.pr + totals.unread.issue,
  );
  const counted = useSnapshot(({ phase }) => phase === 'ready');
  const synced = useSnapshot(({ servers, statuses }) =>
    servers.some(({ id, enabled }) => enabled && statuses[id]?.lastSyncAt),
  );
  if (!counted) return null;

  const mine = items.pr
    .concat(items.issue)
    .filter(item => item.turn ?? item.waiting);
  const turns = mine.filter(item => item.turn);
  const waiting = mine.length - turns.length;
  const rest = [
    unread > 0 && t('lists.unread', { count: unread }),
    waiting > 0 && t('shell.summary.waiting', { amount: waiting }),
  ]
    .filter(Boolean)
    .join(' · ');

  if (turns.length === 0) {
    return (
      <StateCard
        testID="turn-summary"
        icon={synced ? 'task-alt' : 'chat-bubble'}
        title={t(synced ? 'shell.summary.nothing' : 'shell.noItem.title')}
        message={rest || t('shell.noItem.message')}
      />
    );
  }
  return (
    <SectionCard
      testID="turn-summary"
      title={t('lists.yourTurn', { count: turns.length })}
      help={rest}
    >
      {TURNS.map(turn => (
        <Reason
          key={turn}
          turn={turn}
          items={turns.filter(item => item.turn === turn)}
        />
      ))}
    </SectionCard>
  );
}

/** Opens the item that has waited longest for this reason, with My turn beside it. */
function Reason({ turn, items }: { turn: Turn; items: Item[] }) {
  const styles = useStyles();
  const now = useNow();
  const showList = useShowList();
  const updateList = useUpdateList();
  const since = (item: Item) => item.waitingSince ?? item.row.createdAt;
  const oldest = minBy(items, since);
  if (!oldest) return null;

  const { icon, tone } = turnLooks[turn];
  const start = () => {
    const { kind } = oldest.row;
    updateList(kind, list => withView(list, 'myTurn'));
    showList(kind, [visitTo(oldest.key)]);
  };
  return (
    <Touchable onPress={start} style={styles.reason}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="label">{t(`lists.turns.${turn}`)}</Text>
        <Text variant="caption" tone="quiet">
          {t(items.length > 1 ? 'shell.summary.oldest' : 'shell.summary.only', {
            item: referenceOf(oldest),
            time: relativeTime(since(oldest), now),
          })}
        </Text>
      </View>
      <Text variant="title">{items.length}</Text>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
