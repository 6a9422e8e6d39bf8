import { Pressable, View } from 'react-native';
import { commentedLines } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { useTimeText } from '../../../shared/item';
import { useOpenOnWeb } from '../../../shared/navigation';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Text, Touchable } from '../../../shared/ui';
import { Body } from '../components/Body';
import { Byline } from '../components/Byline';
import { verdictLooks } from '../verdicts';
import { FoldLine, type FoldProps } from './EntryLine';
import type { RowOf } from './rows';

const HIDING_REASONS = [
  'abuse',
  'duplicate',
  'off-topic',
  'outdated',
  'resolved',
  'spam',
] as const;

export function CommentView({
  comment,
  unread,
  first,
  endsThread,
  open,
  onOpen,
}: RowOf<'comment'> & FoldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author, hidden } = comment;
  const reason =
    HIDING_REASONS.find(known => known === hidden?.replace('_', '-')) ??
    'other';
  return (
    <View
      testID="comment"
      style={[
        first ? styles.inThread : styles.alone,
        endsThread && styles.endsThread,
      ]}
    >
      {hidden !== undefined && (
        <FoldLine
          icon="visibility-off"
          text={t(`item.hidden.${reason}`, { author })}
          open={open}
          onOpen={onOpen}
        />
      )}
      {open && <CommentText comment={comment} unread={unread} first={first} />}
    </View>
  );
}

/** A long press selects text, and must not count as a tap when it ends. */
const ignore = () => {};

/** A tap anywhere opens the comment on the web. Screen readers and keyboards get that link in its heading. */
function CommentText({
  comment,
  unread,
  first,
}: Pick<RowOf<'comment'>, 'comment' | 'unread' | 'first'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useTimeText(comment.at);
  const openOnWeb = useOpenOnWeb();
  const open = () => openOnWeb(comment.webUrl);
  const { id, verdict, path, body, reactions } = comment;
  const thread = first?.thread;
  return (
    <>
      <Touchable
        role="link"
        accessibilityHint={t('lists.actions.web')}
        onPress={open}
        style={styles.heading}
      >
        <Byline who={comment} note={time}>
          {verdict && (
            <Text variant="meta" tone={verdictLooks[verdict].tone}>
              {t(`item.verdict.${verdict}`)}
            </Text>
          )}
        </Byline>
        {unread && (
          <Text
            variant="chip"
            tone="accent"
            testID="unread-mark"
            style={styles.unread}
          >
            {t('item.unread')}
          </Text>
        )}
      </Touchable>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={open}
        onLongPress={ignore}
        style={styles.body}
      >
        <Body
          id={id}
          source={body}
          reactions={reactions}
          path={path}
          originalLines={
            thread && commentedLines(thread.diffHunk, thread.lineCount ?? 1)
          }
        />
      </Pressable>
    </>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  alone: { marginTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
  inThread: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  endsThread: {
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  unread: {
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint,
  },
  body: { gap: space.sm, paddingBottom: space.sm },
}));
