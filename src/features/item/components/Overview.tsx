import { View } from 'react-native';
import type { Item, Kind } from '../../../core/model/item';
import { kindOf } from '../../../core/model/problem';
import type { Conversation } from '../../../core/model/conversation';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { problemText, useSnapshot } from '../../../shared/tracker';
import { Banner, Card } from '../../../shared/ui';
import type { VisitState } from '../hooks/useVisit';
import { Markdown } from '../markdown';
import { Actions } from './Actions';
import { Block, Column, Note } from './Block';
import { Checks } from './Checks';
import { Labels } from './Labels';
import { Links } from './Links';
import { Reactions } from './Reactions';
import { Reviews } from './Reviews';
import { Summary } from './Summary';

interface Props {
  item: Item;
  state: VisitState;
  onFilter: (kind: Kind) => void;
}

/** All that stands above the comments. */
export function Overview({ item, state, onFilter }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { thread, error } = state;
  return (
    <>
      <View style={styles.band}>
        <Column>
          <Summary item={item} />
          <Actions item={item} onMarkAllRead={state.markAllRead} />
        </Column>
      </View>
      <Column style={styles.blocks}>
        {error && (
          <Banner
            tone="warning"
            icon="cloud-off"
            title={t(thread ? 'item.stale' : 'item.notLoaded')}
            message={problemText(kindOf(error))}
            action={{ label: t('common.retry'), onPress: state.retry }}
          />
        )}
        <Labels item={item} onFilter={onFilter} />
        {thread ? (
          <>
            <Links item={item} links={thread.links} />
            <Description id={item.row.id} thread={thread} />
            <Checks
              item={item}
              checks={thread.checks}
              loading={state.isOpening}
            />
            <Reviews comments={thread.comments} />
            <CommentsHeading count={thread.comments.length} />
          </>
        ) : (
          !error && (
            <Note>
              {t(state.isOpening ? 'common.loading' : 'item.notLoaded')}
            </Note>
          )
        )}
      </Column>
    </>
  );
}

function Description({ id, thread }: { id: string; thread: Conversation }) {
  const { t } = useTranslation();
  return (
    <Block title={t('item.description')}>
      <Card>
        {thread.body.trim() ? (
          <Markdown source={thread.body} id={id} />
        ) : (
          <Note>{t('item.noDescription')}</Note>
        )}
        <Reactions reactions={thread.reactions} />
      </Card>
    </Block>
  );
}

function CommentsHeading({ count }: { count: number }) {
  const { t } = useTranslation();
  const synced = useSnapshot(({ settings }) => settings.syncComments);
  const note = !synced
    ? t('item.commentsOff')
    : count === 0 && t('item.noComments');
  return (
    <Block
      title={t('item.comments')}
      mark={count > 0 && <Note>{String(count)}</Note>}
    >
      {note && <Note>{note}</Note>}
    </Block>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  band: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  blocks: { gap: space.md, paddingTop: space.gutter, paddingBottom: space.xs },
}));
