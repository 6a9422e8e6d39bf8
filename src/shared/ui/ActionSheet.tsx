import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../theme';
import type { RowText } from './RowContent';
import { Sheet, type SheetProps } from './Sheet';
import { SheetOption } from './SheetOption';

export interface SheetAction extends RowText {
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** Shares its line with another, where there is room. */
  half?: boolean;
}

interface Props extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

const LEAST_HALF_WIDTH = 130;

/** Closes, then runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: Props) {
  const minWidth =
    LEAST_HALF_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Sheet {...sheet}>
      <View style={styles.options}>
        {actions.map(({ onPress, half, ...option }, position) => (
          <SheetOption
            key={position}
            {...option}
            style={half ? [styles.half, { minWidth }] : styles.whole}
            onPress={() => {
              // A second tap can land while the sheet slides away.
              if (sheet.visible) {
                sheet.onClose();
                onPress();
              }
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
