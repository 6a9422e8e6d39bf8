import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import type { Item } from '../../core/model/item';
import { t } from '../../i18n';
import { size } from '../theme';
import { acceptTap, Text } from '../ui';
import { LabelFace, type LabelFilter } from './LabelChip';
import { arrangeLabels, countFitting, LABEL_GAP } from './labelLayout';
import type { RowSettings } from './useRowSettings';

interface Props extends Pick<ViewProps, 'style'> {
  item: Item;
  show: RowSettings;
  /** The width that they may take, divided by the font scale. */
  room: number;
  onFilter?: LabelFilter;
}

/** One line of chips, and "+N" for those that do not fit. */
export function RowLabels({ item, show, room, onFilter, style }: Props) {
  const look = show.labelStyle;
  const labels = arrangeLabels(
    item.labels,
    show.pinnedLabels,
    show.hiddenLabels,
  );
  const shown = countFitting(labels, room, look === 'dot' ? 26 : 14);
  const rest = labels.length - shown;
  return (
    <View style={[styles.line, style]}>
      {labels.slice(0, shown).map((label, place) => (
        // The row is one stop for a screen reader or a keyboard, which filter from the label picker.
        <Pressable
          key={place}
          accessible={false}
          tabIndex={-1}
          onPress={event =>
            acceptTap(event) && onFilter?.(label.name, 'include')
          }
          onLongPress={() => onFilter?.(label.name, 'exclude')}
          style={({ pressed }) => [
            styles.target,
            !onFilter && styles.inert,
            pressed && styles.pressed,
          ]}
        >
          <LabelFace
            label={label}
            look={look}
            greyed={item.muted}
            testID={`label:${label.name}`}
          />
        </Pressable>
      ))}
      {rest > 0 && (
        <Text
          role="img"
          aria-label={t('lists.labels.more', { count: rest })}
          variant="chip"
          tone="quiet"
        >
          {`+${rest}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_GAP,
  },
  // A target takes the blank around its chip: never the words that open the item, nor the next row.
  target: {
    flexShrink: 1,
    minWidth: size.touch,
    paddingHorizontal: LABEL_GAP / 2,
    marginHorizontal: -LABEL_GAP / 2,
    paddingTop: 5,
    marginTop: -5,
    paddingBottom: 9,
    marginBottom: -9,
  },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
});
