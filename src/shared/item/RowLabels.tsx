import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Label } from '../../core/model/item';
import { useTranslation } from '../../i18n';
import { size } from '../theme';
import { Text } from '../ui';
import { LabelFace, type LabelFilter } from './LabelChip';
import { countFitting, LABEL_GAP } from './labelLayout';
import type { RowSettings } from './useRowSettings';

interface Props {
  labels: readonly Label[];
  look: RowSettings['labelStyle'];
  greyed: boolean;
  compact: boolean;
  onFilter?: LabelFilter;
}

const USUAL_WIDTH = 240;

/** One line of chips, and "+N" for those that do not fit. */
export function RowLabels({ labels, look, greyed, compact, onFilter }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const shown = countFitting(labels, {
    width,
    fontScale,
    frame: look === 'dot' ? 28 : 16,
  });
  const rest = labels.length - shown;
  return (
    <View
      style={styles.line}
      // A covered list measures as nothing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      {labels.slice(0, shown).map((label, place) => (
        // The row is one stop for a screen reader or a keyboard, which filter from the label picker.
        <Pressable
          key={place}
          accessible={false}
          tabIndex={-1}
          onPress={() => onFilter?.(label.name, 'include')}
          onLongPress={() => onFilter?.(label.name, 'exclude')}
          style={({ pressed }) => [
            styles.chip,
            compact ? styles.compactReach : styles.reach,
            !onFilter && styles.inert,
            pressed && styles.pressed,
          ]}
        >
          <LabelFace
            label={label}
            look={look}
            greyed={greyed}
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
          +{rest}
        </Text>
      )}
    </View>
  );
}

const reaching = (above: number, below: number) => ({
  paddingTop: above,
  marginTop: -above,
  paddingBottom: below,
  marginBottom: -below,
});

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_GAP,
  },
  chip: {
    flexShrink: 1,
    minWidth: size.touch,
    paddingHorizontal: LABEL_GAP / 2,
    marginHorizontal: -LABEL_GAP / 2,
  },
  // A target takes the blank around its chip: never the words that open the item, nor the next row.
  reach: reaching(9, 12),
  compactReach: reaching(2, 7),
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
});
