import type { RowText } from './RowContent';
import { Sheet, type SheetProps } from './Sheet';
import { SheetOption } from './SheetOption';

export interface SheetAction extends RowText {
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
}

interface Props extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** Closes, then runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      {actions.map(({ onPress, ...option }, position) => (
        <SheetOption
          key={position}
          {...option}
          onPress={() => {
            // A second tap can land while the sheet slides away.
            if (sheet.visible) {
              sheet.onClose();
              onPress();
            }
          }}
        />
      ))}
    </Sheet>
  );
}
