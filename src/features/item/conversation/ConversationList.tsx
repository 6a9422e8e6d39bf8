import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { drawDistance } from '../../../shared/ui';
import { JumpButtons } from './JumpButtons';
import { indexOf } from './places';
import type { ConversationRow } from './rows';
import { RowView } from './RowView';
import type { Scroller } from './Scroller';

interface Props {
  rows: ConversationRow[];
  scroller: Scroller;
  onTitleHidden: (hidden: boolean) => void;
}

/** A row this far down is not on the first screen, so the list starts at it and draws none above. */
const FAR_ROW = 6;
const TITLE_HIDDEN_FROM = 48;
const SCREENS_WORTH_JUMPING = 2;

const keyOf = ({ key }: ConversationRow) => key;
const typeOf = ({ type }: ConversationRow) => type;
const drawRow = ({ item }: { item: ConversationRow }) => <RowView row={item} />;

export function ConversationList({ rows, scroller, onTitleHidden }: Props) {
  const [firstIndex] = useState(() => indexOf(scroller.place, rows));
  const { height } = useWindowDimensions();
  const [isLong, setIsLong] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const { attach, onLayout, onRowsLaidOut, onScroll, onTouch } = scroller;
  useEffect(() => () => onTitleHidden(false), [onTitleHidden]);
  const noteTouch = () => {
    onTouch();
    return false;
  };
  return (
    <View
      testID="conversation-pane"
      style={styles.pane}
      onLayout={onLayout}
      onStartShouldSetResponderCapture={noteTouch}
    >
      <FlashList
        ref={attach}
        testID="conversation"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={drawRow}
        drawDistance={drawDistance(scrolled)}
        initialScrollIndex={firstIndex >= FAR_ROW ? firstIndex : undefined}
        onCommitLayoutEffect={onRowsLaidOut}
        onScroll={event => {
          onScroll(event);
          if (!scroller.isHolding()) setScrolled(true);
          onTitleHidden(event.nativeEvent.contentOffset.y > TITLE_HIDDEN_FROM);
        }}
        onContentSizeChange={(_, content) =>
          setIsLong(content > SCREENS_WORTH_JUMPING * height)
        }
      />
      {isLong && <JumpButtons scroller={scroller} />}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
