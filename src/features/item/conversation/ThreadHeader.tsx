import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { fonts, radius, space, stylesHook } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { Note } from '../components/layout';
import { DiffHunk } from '../markdown';
import type { FoldProps } from './EntryLine';
import type { RowOf } from './rows';

/** As on GitHub, unless the thread is about more. */
const LINES_OF_CODE = 4;

/** The top of a thread's inset: the file, the line and the code. */
export function ThreadHeader({
  first,
  count,
  open,
  onOpen,
}: RowOf<'thread'> & FoldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { path = '', thread } = first;
  const { line, lineCount = 1, resolved, outdated } = thread ?? {};
  const lines =
    line && lineCount > 1 ? `${line - lineCount + 1}–${line}` : line;
  const notes = [
    resolved && t('item.thread.resolved'),
    outdated && t('item.thread.outdated'),
    !open && t('item.counts.comments', { count }),
  ].filter(Boolean);
  return (
    <View
      testID="thread"
      style={[styles.inset, open ? styles.open : styles.closed]}
    >
      <Touchable
        aria-expanded={open}
        onPress={() => onOpen(!open)}
        style={styles.heading}
      >
        <View style={styles.words}>
          <Text
            variant="caption"
            tone={resolved ? 'quiet' : 'text'}
            style={fonts.mono}
          >
            {lines ? `${path}:${lines}` : path}
          </Text>
          {notes.length > 0 && <Note>{notes.join(' · ')}</Note>}
        </View>
        <Icon
          name={open ? 'keyboard-arrow-up' : 'keyboard-arrow-down'}
          size={18}
        />
      </Touchable>
      {open && thread && (
        <DiffHunk
          key={first.id}
          hunk={thread.diffHunk}
          path={path}
          lineCount={Math.max(lineCount, LINES_OF_CODE)}
        />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  inset: {
    marginTop: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  closed: { marginBottom: space.xs },
  open: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
}));
