import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { GroupHeader, ListEntry } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { useOpenItemKey } from '../../../shared/navigation';
import { radius, size, space } from '../../../shared/theme';
import { Button, drawDistance } from '../../../shared/ui';
import type { ListView } from '../filter';
import { useListScroll } from '../hooks/useListScroll';
import { useRefresh } from '../hooks/useRefresh';
import { useShownItems } from '../hooks/useShownItems';
import { useSteadyEntries } from '../hooks/useSteadyEntries';
import { ListRow } from '../rows/ListRow';
import { useSelection } from '../selection/Selection';
import { useSwipe } from '../swipe/useSwipe';
import { EmptyList } from './EmptyList';
import { GroupBar } from './GroupBar';
import { OrderReport } from './OrderReport';

const keyOf = (entry: ListEntry) => entry.key;
const typeOf = (entry: ListEntry) => entry.type;
/** The list would follow its top row to wherever that moved; `useSteadyEntries` keeps the rows still instead. */
const NO_ANCHORING = { disabled: true };

interface Props {
  view: ListView;
  unnamed: boolean;
}

export function EntryList({ view, unnamed }: Props) {
  const { t } = useTranslation();
  const openKey = useOpenItemKey();
  const refresh = useRefresh();
  const [pulled, setPulled] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const [touchedToken, setTouchedToken] = useState<string | null>(null);
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const { gesture, swipe, swipedId } = useSwipe(width);
  const selected = useSelection();
  const [topHeader, setTopHeader] = useState(-1);

  // A new filter can take away the row that was touched, and with it the news that the finger has lifted.
  const touching = touchedToken === view.token;
  if (touchedToken !== null && !touching) setTouchedToken(null);
  useEffect(() => swipe.close(), [view.token, swipe]);

  const entries = useSteadyEntries(view, {
    scrolled,
    touching: touching || swipedId !== null,
  });
  const waiting = entries !== view.entries;
  const { list, revealOpenRow } = useListScroll({
    entries,
    token: view.token,
    openKey,
    width,
  });
  const reportVisible = useShownItems(view.kind, entries);
  const headerIndices = useMemo(
    () =>
      waiting
        ? entries.flatMap((entry, index) =>
            entry.type === 'header' ? index : [],
          )
        : view.headerIndices,
    [waiting, entries, view.headerIndices],
  );
  const stuckKey = scrolled ? entries[topHeader]?.key : undefined;

  const toggle = ({ id, key }: GroupHeader) => {
    if (key === stuckKey) {
      // Otherwise the reader would land somewhere in a later group.
      list.current?.scrollToOffset({
        offset: list.current.getLayout(topHeader)?.y ?? 0,
        animated: false,
      });
    }
    view.toggleGroup(id);
  };

  const underSection = view.grouping === 'section';
  const room = width / window.fontScale;
  const renderEntry: ListRenderItem<ListEntry> = ({ item: entry, target }) => {
    if (entry.type === 'item') {
      return (
        <ListRow
          id={entry.key}
          item={entry.item}
          checked={selected?.has(entry.item.key)}
          underSection={underSection}
          room={room}
          unnamed={unnamed}
          swiped={entry.key === swipedId}
          swipe={swipe}
        />
      );
    }
    const copy = target === 'StickyHeader';
    const inUse = copy === (entry.key === stuckKey);
    return copy && !scrolled ? null : (
      <GroupBar header={entry} unnamed={unnamed || !inUse} onToggle={toggle} />
    );
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        style={styles.frame}
        // A covered list measures as nothing.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
        onStartShouldSetResponderCapture={() => swipe.touch(null)}
        onTouchStart={() => setTouchedToken(view.token)}
        onTouchEnd={() => setTouchedToken(null)}
        onTouchCancel={() => setTouchedToken(null)}
      >
        <FlashList
          ref={list}
          testID={unnamed ? undefined : 'item-list'}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={keyOf}
          getItemType={typeOf}
          drawDistance={drawDistance(scrolled)}
          stickyHeaderIndices={headerIndices}
          onChangeStickyIndex={setTopHeader}
          maintainVisibleContentPosition={NO_ANCHORING}
          ListEmptyComponent={unnamed ? null : <EmptyList view={view} />}
          contentContainerStyle={entries.length === 0 && styles.filling}
          // Not `keyboardDismissMode`, which in a browser also ends typing when a new filter scrolls to the top.
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          onLoad={revealOpenRow}
          onViewableItemsChanged={reportVisible}
          onScroll={({ nativeEvent }) => {
            setScrolled(nativeEvent.contentOffset.y > 1);
            swipe.close();
          }}
          refreshing={pulled}
          onRefresh={() => {
            setPulled(true);
            refresh().finally(() => setPulled(false));
          }}
        />
        <OrderReport entries={entries} />
        {waiting && (scrolled || swipedId !== null) && !unnamed && (
          <Button
            label={t('lists.showUpdates')}
            icon="arrow-upward"
            style={styles.updates}
            onPress={() => {
              swipe.close();
              list.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  filling: { flexGrow: 1 },
  updates: {
    position: 'absolute',
    top: size.touch + space.gutter,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
});
