import { StyleSheet, View } from 'react-native';
import type { Item, Kind } from '../../../core/model/item';
import {
  arrangeLabels,
  LabelChip,
  useItemActions,
  withEmoji,
  type LabelFilter,
} from '../../../shared/item';
import { space } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Text } from '../../../shared/ui';

interface Props {
  item: Item;
  onFilter: (kind: Kind) => void;
}

/** Every label, also those that the rows hide. */
export function Labels({ item, onFilter }: Props) {
  const { filterByLabel } = useItemActions();
  const pinned = useSnapshot(({ settings }) => settings.pinnedLabels);
  const { kind } = item.row;
  const filter: LabelFilter = (name, mode) =>
    filterByLabel(kind, name, mode).then(() => onFilter(kind));

  return (
    item.labels.length > 0 && (
      <View style={styles.labels}>
        {arrangeLabels(item.labels, pinned).map(label => (
          <View
            key={label.name}
            style={[styles.label, !!label.description && styles.described]}
          >
            <LabelChip label={label} onFilter={filter} />
            {!!label.description && (
              <Text variant="caption" tone="quiet" style={styles.description}>
                {withEmoji(label.description)}
              </Text>
            )}
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets bring their own room above and below.
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    marginVertical: -space.sm,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  described: { width: '100%' },
  description: { flex: 1, minWidth: '40%' },
});
