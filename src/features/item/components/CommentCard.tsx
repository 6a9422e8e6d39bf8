import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { Comment } from '../../../core/model/conversation';
import { useTranslation } from '../../../i18n';
import { useOpenOnWeb } from '../../../shared/navigation';
import { useTimeText } from '../../../shared/item';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Chip, Icon, Text, Touchable } from '../../../shared/ui';
import { Markdown } from '../markdown';
import { verdictLooks } from '../verdicts';
import { Column, Wrap } from './Block';
import { Byline } from './Byline';
import { Reactions } from './Reactions';

/** A long press selects text, and must not count as a tap when it ends. */
const ignore = () => {};

/** A tap anywhere opens the comment on the web. Screen readers and keyboards get that link in its heading. */
export const CommentCard = memo(function Card({
  comment,
  unread,
}: {
  comment: Comment;
  unread: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useTimeText(comment.at);
  const openOnWeb = useOpenOnWeb();
  const open = () => openOnWeb(comment.webUrl);
  const { verdict, path, body, reactions } = comment;
  return (
    <Column style={styles.slot}>
      <View testID="comment" style={[styles.card, unread && styles.unreadCard]}>
        <Touchable
          role="link"
          accessibilityHint={t('item.openOnWeb')}
          onPress={open}
          style={[styles.heading, unread && styles.unreadHeading]}
        >
          <View style={styles.byline}>
            <Byline who={comment} note={time} />
          </View>
          {unread && (
            <Text variant="chip" tone="accent" testID="unread-mark">
              {t('item.unread')}
            </Text>
          )}
          <Icon name="open-in-new" size={16} />
        </Touchable>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={open}
          onLongPress={ignore}
          style={styles.body}
        >
          {verdict && (
            <Wrap>
              <Chip
                {...verdictLooks[verdict]}
                label={t(`item.verdict.${verdict}`)}
              />
            </Wrap>
          )}
          {!!path && (
            <Text variant="code" tone="quiet">
              {path}
            </Text>
          )}
          <Markdown source={body} id={comment.id} />
          <Reactions reactions={reactions} />
        </Pressable>
      </View>
    </Column>
  );
});

const useStyles = stylesHook(({ colors }) => ({
  slot: { paddingBottom: space.sm },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  unreadCard: { borderColor: colors.accent },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  unreadHeading: { backgroundColor: colors.accentTint },
  byline: { flex: 1 },
  body: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
}));
