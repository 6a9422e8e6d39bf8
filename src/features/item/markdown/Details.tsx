import { decode } from 'html-entities';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { withEmoji } from '../../../shared/item';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';

interface Props {
  /** HTML, of which only the words are shown. */
  summary: string;
  startsOpen: boolean;
  children: ReactNode;
}

const wordsOf = (html: string) =>
  withEmoji(decode(html.replace(/<[^<>]*>/g, '')))
    .replace(/\s+/g, ' ')
    .trim();

export function Details({ summary, startsOpen, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  return (
    <View style={styles.box}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.summary}
      >
        <Icon name={open ? 'keyboard-arrow-down' : 'chevron-right'} />
        <Text variant="label" style={styles.words}>
          {wordsOf(summary) || t('item.markdown.details')}
        </Text>
      </Touchable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: space.xs,
  },
  words: { flex: 1 },
  body: { padding: space.sm, paddingTop: 0 },
}));
