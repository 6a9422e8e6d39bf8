import { pickBy } from 'es-toolkit/object';
import { useEffect, useImperativeHandle, useMemo, type Ref } from 'react';
import { View } from 'react-native';
import type { Comment } from '../../../core/model/conversation';
import type { Item, Kind } from '../../../core/model/item';
import { kindOf } from '../../../core/model/problem';
import { useTranslation } from '../../../i18n';
import { useOpenOnWeb, type Visit } from '../../../shared/navigation';
import { stylesHook } from '../../../shared/theme';
import { problemText } from '../../../shared/tracker';
import { NoticeLine } from '../components/NoticeLine';
import { useVisit } from '../hooks/useVisit';
import { useVisitState } from '../hooks/useVisitState';
import { OpenedItemContext } from '../openedItem';
import { comparisonUrl } from '../overview/comparison';
import { ArrivalsButton } from './ArrivalsButton';
import { ConversationList } from './ConversationList';
import { newsText } from './news';
import { RULE_KEY, toRows, type Folds } from './rows';
import { SetFoldContext } from './RowView';
import { Scroller } from './Scroller';
import { timelineOf } from './timeline';

export type ItemScrolling = Pick<Scroller, 'scrollBy' | 'toTop' | 'toEnd'>;

/** What the strip, which outlasts a visit, asks of the current one. */
export interface VisitHandle {
  clearNews: () => void;
  showNewCommits: () => void;
}

interface Props {
  visit: Visit;
  item: Item;
  onFilter: (kind: Kind) => void;
  onTitleHidden: (hidden: boolean) => void;
  ref: Ref<VisitHandle>;
  scrollRef?: Ref<ItemScrolling>;
}

const NO_COMMENTS: Comment[] = [];
const scrollers = new WeakMap<Visit, Scroller>();
const foldsOfVisits = new WeakMap<Visit, Folds>();

/** All that is under the strip. Give it the visit's id as its `key`. */
export function VisitView({
  visit,
  item,
  onFilter,
  onTitleHidden,
  ref,
  scrollRef,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openOnWeb = useOpenOnWeb();
  const [scroller] = useVisitState(scrollers, visit, () => new Scroller());
  const [folds, setFolds] = useVisitState(foldsOfVisits, visit, () => ({}));
  const {
    conversation,
    isPending,
    isOpening,
    error,
    retry,
    news,
    clearNews,
    arrivals,
    readArrivals,
  } = useVisit(visit, item, () => scroller.place === 'start');

  useEffect(() => scroller.setOpening(isOpening), [scroller, isOpening]);
  useImperativeHandle(scrollRef, () => scroller, [scroller]);
  useImperativeHandle(ref, () => ({
    clearNews,
    showNewCommits: () => openOnWeb(comparisonUrl(item, conversation?.extras)),
  }));

  const comments = conversation?.comments ?? NO_COMMENTS;
  const extras = conversation?.extras;
  const { row } = item;
  const { login } = item.server;
  const rows = useMemo(
    () =>
      toRows({
        comments,
        timeline: timelineOf(extras, row, login),
        news,
        arrivals,
        folds,
      }),
    [comments, extras, row, login, news, arrivals, folds],
  );
  const setFold = (key: string, open: boolean) =>
    setFolds(known => ({ ...known, [key]: open }));
  const whatIsNew = newsText(news);
  const [firstArrival] = arrivals;

  return (
    <View style={styles.pane}>
      {error && (
        <NoticeLine
          tone="warning"
          lead={t(conversation ? 'item.stale' : 'item.notLoaded')}
          text={` · ${problemText(kindOf(error))}`}
          icon="refresh"
          action={t('common.retry')}
          onPress={() => retry()}
        />
      )}
      {!!whatIsNew && (
        <NoticeLine
          tone="accent"
          lead={t('item.news.title')}
          text={t('item.news.text', { list: whatIsNew })}
          icon="arrow-downward"
          action={t('item.news.show')}
          onPress={() => scroller.toRow(RULE_KEY)}
        />
      )}
      {!isPending && (
        <OpenedItemContext value={{ item, conversation, isOpening, onFilter }}>
          <SetFoldContext value={setFold}>
            <ConversationList
              rows={rows}
              scroller={scroller}
              onTitleHidden={onTitleHidden}
            />
          </SetFoldContext>
        </OpenedItemContext>
      )}
      {firstArrival && conversation && (
        <ArrivalsButton
          count={arrivals.length}
          onPress={() => {
            // A thread that the user closed may hold one of them.
            setFolds(known => pickBy(known, open => open === true));
            scroller.toRow(firstArrival);
            void readArrivals();
          }}
        />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.card },
}));
