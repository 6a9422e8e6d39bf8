import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Item, Kind } from '../../../core/model/item';
import type { Comment } from '../../../core/model/conversation';
import { useTranslation } from '../../../i18n';
import type { Visit } from '../../../shared/navigation';
import { size, space } from '../../../shared/theme';
import { Button, StateCard } from '../../../shared/ui';
import { useJumpToUnread } from '../hooks/useJumpToUnread';
import { useKeepPlace } from '../hooks/useKeepPlace';
import { useVisit } from '../hooks/useVisit';
import { CommentCard } from './CommentCard';
import { Overview } from './Overview';

interface Props {
  visit: Visit;
  item: Item;
  onFilter: (kind: Kind) => void;
  onTitleHidden: (hidden: boolean) => void;
}

const TITLE_HIDDEN_FROM = 48;
const NO_COMMENTS: Comment[] = [];
const idOf = ({ id }: Comment) => id;

/** The overview and, below it, only those comments that are near the screen. */
export function Conversation({ visit, item, onFilter, onTitleHidden }: Props) {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom;
  const state = useVisit(visit, item);
  const { marked, arrivals } = state;
  const comments = state.thread?.comments ?? NO_COMMENTS;
  const { list, jumpTo, onLoad, onDrag, noteOffset } = useJumpToUnread(
    comments.findIndex(({ id }) => marked.has(id)),
    state.isOpening,
  );

  const { notePlace, onLayout } = useKeepPlace(list);

  if (state.isPending) {
    return <StateCard kind="loading" title={t('common.loading')} />;
  }
  const [firstArrival] = arrivals;
  return (
    <View style={styles.pane} onLayout={onLayout}>
      <FlashList
        ref={list}
        testID="conversation"
        data={comments}
        keyExtractor={idOf}
        renderItem={({ item: comment }) => (
          <CommentCard comment={comment} unread={marked.has(comment.id)} />
        )}
        ListHeaderComponent={
          <Overview item={item} state={state} onFilter={onFilter} />
        }
        contentContainerStyle={{
          paddingBottom: bottom + size.touch + space.md,
        }}
        onLoad={onLoad}
        onScrollBeginDrag={onDrag}
        onScroll={({ nativeEvent }) => {
          notePlace(nativeEvent);
          noteOffset(nativeEvent.contentOffset.y);
          onTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_FROM);
        }}
      />
      {firstArrival && (
        <View aria-live="polite" style={styles.dock}>
          <Button
            icon="arrow-downward"
            label={t('item.arrivals', { count: arrivals.length })}
            onPress={() => {
              void jumpTo(comments.indexOf(firstArrival));
              void state.readArrivals();
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  dock: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
