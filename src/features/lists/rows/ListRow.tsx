import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../../core/model/item';
import { t } from '../../../i18n';
import { draggableSideways } from '../../../platform/lists';
import { ItemRow } from '../../../shared/item';
import { useOpenItem, useOpenItemKey } from '../../../shared/navigation';
import { stylesHook } from '../../../shared/theme';
import { useSetSelection, withToggled } from '../selection/Selection';
import { SwipeTray } from '../swipe/SwipeTray';
import type { Swipe } from '../swipe/useSwipe';
import { menuFor, type RowAction } from './rowActions';
import { useRowCommands } from './RowCommands';

interface Props {
  /** The entry's key: grouped by label, one item can have several rows. */
  id: string;
  item: Item;
  checked: boolean | undefined;
  underSection: boolean;
  room: number;
  unnamed: boolean;
  swipe: Swipe;
  swiped: boolean;
}

/** Every row hears that another item was opened, and only the two that it changes are drawn again. */
export function ListRow(props: Props) {
  const current = useOpenItemKey() === props.item.key;
  return <Content {...props} current={current} />;
}

const Content = memo(function ListRowContent({
  id,
  swipe,
  swiped,
  ...look
}: Props & { current: boolean }) {
  const styles = useStyles();
  const openItem = useOpenItem();
  const setSelection = useSetSelection();
  const { run, showMenu, filterByLabel } = useRowCommands();
  const { item } = look;

  if (look.checked !== undefined) {
    return (
      <>
        <ItemRow
          {...look}
          style={styles.row}
          onPress={key => setSelection(keys => withToggled(keys, key))}
        />
      </>
    );
  }
  return (
    <>
      <ItemRow
        {...look}
        style={styles.row}
        onStartShouldSetResponderCapture={() => swipe.touch({ id, item })}
        onPress={key => swipe.allowsTap() && openItem(key)}
        onLongPress={() => swipe.allowsTap() && showMenu(item)}
        onLabel={(name, mode) =>
          swipe.allowsTap() && filterByLabel(item.row.kind, name, mode)
        }
        accessibilityActions={menuFor(item).map(name => ({
          name,
          label: t(`lists.actions.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          run(nativeEvent.actionName as RowAction, [item])
        }
      />
      {swiped && (
        <SwipeTray id={id} item={item} swipe={swipe}>
          <ItemRow
            {...look}
            style={styles.row}
            unnamed
            tabIndex={-1}
            onPress={swipe.allowsTap}
          />
        </SwipeTray>
      )}
    </>
  );
});

const useStyles = stylesHook(({ colors }) => ({
  row: {
    ...draggableSideways,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
