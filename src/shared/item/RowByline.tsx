import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/model/item';
import { Text } from '../ui';
import { dateTime, shortAge, relativeTime } from './time';
import { useNow } from './useNow';
import type { RowSettings } from './useRowSettings';

interface Props {
  item: Item;
  show: RowSettings;
}

/** Where the item is, who wrote it and when. The number and the time never give way to a long name. */
export function RowByline({ item: { repo, row }, show }: Props) {
  const afterPlace = show.showRepository || show.showNumber;
  return (
    <View style={styles.line}>
      {show.showRepository && (
        <Text
          variant="meta"
          tone="quiet"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.yielding}
        >
          {repo.fullName}
        </Text>
      )}
      {show.showNumber && (
        <Text variant="meta" tone="quiet">{`#${row.number}`}</Text>
      )}
      {show.showAuthor && (
        <Text
          variant="caption"
          tone="quiet"
          numberOfLines={1}
          style={styles.yielding}
        >
          {afterPlace ? `· ${row.author}` : row.author}
        </Text>
      )}
      {show.showTime && (
        <RowTime
          at={show.timeField === 'created' ? row.createdAt : row.updatedAt}
          format={show.timeFormat}
        />
      )}
    </View>
  );
}

/** On its own, so that the passing minutes redraw nothing else. */
function RowTime({
  at,
  format,
}: {
  at: number;
  format: RowSettings['timeFormat'];
}) {
  const now = useNow();
  const relative = format === 'relative';
  return (
    <Text
      role={relative ? 'img' : undefined}
      aria-label={relative ? relativeTime(at, now) : undefined}
      variant="caption"
      tone="quiet"
      numberOfLines={1}
      style={styles.time}
    >
      {(relative ? shortAge : dateTime)(at, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  yielding: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '50%', marginLeft: 'auto', paddingLeft: 4 },
});
