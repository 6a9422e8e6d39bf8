import { StyleSheet, View } from 'react-native';
import type { ItemEvent } from '../../core/model/event';
import type { Item } from '../../core/model/item';
import { t } from '../../i18n';
import { describeEvent } from '../../i18n/describeEvent';
import { Text } from '../ui';
import { withoutOwner } from './facts';
import { dateTime, relativeTime, shortAge } from './time';
import { useNow } from './useNow';
import type { RowSettings } from './useRowSettings';

/** Longer names lose their middle, so that the number stays in view. */
const LONGEST_NAME = 26;

function placeOf({ repo, row }: Item, show: RowSettings) {
  const name = show.showOwner ? repo.fullName : withoutOwner(repo.fullName);
  const half = LONGEST_NAME / 2;
  const short =
    name.length > LONGEST_NAME
      ? `${name.slice(0, half)}…${name.slice(1 - half)}`
      : name;
  return [show.showRepository && short, show.showNumber && `#${row.number}`]
    .filter(Boolean)
    .join(' ');
}

const describe = (event: ItemEvent, { row, server }: Item) =>
  describeEvent(
    { ...event, team: event.team && withoutOwner(event.team) },
    { ci: row.pull?.ci, login: server.login },
  );

interface Props {
  item: Item;
  show: RowSettings;
  lines?: number;
}

/** "app #12 by bo · ana assigned you · 2 h". The author goes unsaid where that is the user, or the one who acted. */
export function RowMeta({ item, show, lines = 1 }: Props) {
  const { row, server } = item;
  const last = show.showLastEvent && !show.compactRows && item.lastEvent;
  const author = show.showAuthor && row.author;
  let place = placeOf(item, show);
  if (last && author && author !== last.actor && author !== server.login)
    place = t('lists.by', { place, author }).trim();
  const words = [place, last ? describe(last, item) : author]
    .filter(Boolean)
    .join(' · ');
  const created = show.timeField === 'created';
  const changedAt = last ? last.at : row.updatedAt;
  return (
    <View style={styles.line}>
      <Text
        variant="caption"
        tone="quiet"
        numberOfLines={lines}
        style={styles.words}
      >
        {words}
      </Text>
      {show.showTime && (
        <RowTime
          at={created ? row.createdAt : changedAt}
          created={created}
          relative={show.timeFormat === 'relative'}
          prefix={words && '\u00a0· '}
        />
      )}
    </View>
  );
}

interface TimeProps {
  at: number;
  created: boolean;
  relative: boolean;
  prefix: string;
}

/** On its own, so that it never gives way to long words, and the passing minutes redraw nothing else. */
function RowTime({ at, created, relative, prefix }: TimeProps) {
  const now = useNow();
  const time = (relative ? shortAge : dateTime)(at, now);
  return (
    <Text
      role={relative ? 'img' : undefined}
      aria-label={relative ? relativeTime(at, now) : undefined}
      variant="caption"
      tone="quiet"
      numberOfLines={1}
      style={styles.time}
    >
      {prefix + (created ? t('lists.time.created', { time }) : time)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    flexShrink: 1,
    marginTop: 1,
  },
  words: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '60%' },
});
