import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { webUrlOf, type Item, type Kind } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useItemActions, withEmoji } from '../../../shared/item';
import {
  useOpenItemKey,
  useOpenOnWeb,
  type Visit,
} from '../../../shared/navigation';
import { useItem, useOnScreen } from '../../../shared/tracker';
import { IconButton, Page, StateCard } from '../../../shared/ui';
import { Strip } from '../components/Strip';
import {
  VisitView,
  type ItemScrolling,
  type VisitHandle,
} from '../conversation/VisitView';
import { OriginContext } from '../markdown/origin';

const EXIT_ICONS = {
  back: 'arrow-back-ios-new',
  return: 'arrow-back-ios-new',
  close: 'close',
} as const;

interface Props {
  visit: Visit;
  /** Beside the lists there is no Back: the pane closes, or returns to the item that linked here. */
  exit: keyof typeof EXIT_ICONS;
  onExit: () => void;
  /** A label was tapped, and the list of this kind is now filtered by it. */
  onFilter: (kind: Kind) => void;
  scrollRef?: Ref<ItemScrolling>;
}

/** Its bars stay mounted from one visit to the next, so that stepping through a list is quick. */
export function ItemDetail({
  visit,
  exit,
  onExit,
  onFilter,
  scrollRef,
}: Props) {
  const { t } = useTranslation();
  const item = useItem(visit.key);
  const openOnWeb = useOpenOnWeb();
  const { markRead, setStarred } = useItemActions();
  const view = useRef<VisitHandle>(null);
  const [titleHidden, setTitleHidden] = useState(false);
  const isInFront = (useOpenItemKey() ?? visit.key) === visit.key;
  useOnScreen(visit.key, useIsFocused() && isInFront);

  async function markAllRead() {
    await markRead([visit.key]);
    view.current?.clearNews();
  }

  const titles = ({ repo, row }: Item) =>
    titleHidden
      ? {
          title: withEmoji(row.title),
          subtitle: `${repo.fullName} #${row.number}`,
        }
      : {
          title: t(`item.title.${row.kind}`, { number: row.number }),
          subtitle: repo.fullName,
        };

  return (
    <Page
      testID="item-detail"
      layout="full"
      {...(item ? titles(item) : { title: t('common.appName') })}
      left={
        <IconButton
          repeatable
          icon={EXIT_ICONS[exit]}
          size={20}
          label={t(`item.exit.${exit}`)}
          onPress={onExit}
        />
      }
      right={
        item && (
          <>
            <IconButton
              icon={item.starred ? 'star-filled' : 'star'}
              size={20}
              tone={item.starred ? 'warning' : 'text'}
              label={t(`lists.actions.${item.starred ? 'unstar' : 'star'}`)}
              toggles={`star:${item.key}`}
              onPress={() => setStarred([item.key], !item.starred)}
            />
            <IconButton
              icon="open-in-new"
              size={20}
              label={t('lists.actions.web')}
              onPress={() => openOnWeb(webUrlOf(item))}
            />
          </>
        )
      }
    >
      {item ? (
        <WithOrigin item={item}>
          <Strip
            item={item}
            onMarkAllRead={markAllRead}
            onShowNewCommits={() => view.current?.showNewCommits()}
          />
          <VisitView
            key={visit.id}
            ref={view}
            scrollRef={scrollRef}
            visit={visit}
            item={item}
            onFilter={onFilter}
            onTitleHidden={setTitleHidden}
          />
        </WithOrigin>
      ) : (
        <StateCard
          icon="visibility-off"
          title={t('item.gone.title')}
          message={t('item.gone.message')}
        />
      )}
    </Page>
  );
}

function WithOrigin({ item, children }: { item: Item; children: ReactNode }) {
  const { id: serverId, webBase } = item.server;
  const repoName = item.repo.fullName;
  const pageUrl = webUrlOf(item);
  const origin = useMemo(
    () => ({ serverId, webBase, repoName, pageUrl }),
    [serverId, webBase, repoName, pageUrl],
  );
  return <OriginContext value={origin}>{children}</OriginContext>;
}
