import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { Note } from '../components/layout';

const TAP_ICONS = {
  web: 'open-in-new',
  app: 'chevron-right',
  expand: 'keyboard-arrow-down',
  collapse: 'keyboard-arrow-up',
} as const;

interface Props {
  mark: ReactNode;
  title: string;
  note?: string;
  /** What a tap does, if anything. */
  tap?: { kind: keyof typeof TAP_ICONS; run: () => void } | false;
}

/** A reviewer, a check, a linked item or another fact of the overview. */
export function Line({ mark, title, note, tap }: Props) {
  const content = (
    <>
      {mark}
      <View style={styles.words}>
        <Text variant="meta" style={styles.title}>
          {title}
        </Text>
        {!!note && <Note>{note}</Note>}
      </View>
    </>
  );
  if (!tap) return <View style={styles.line}>{content}</View>;
  const isLink = tap.kind === 'web' || tap.kind === 'app';
  return (
    <Touchable
      role={isLink ? 'link' : 'button'}
      aria-expanded={isLink ? undefined : tap.kind === 'collapse'}
      onPress={tap.run}
      style={styles.line}
    >
      {content}
      <Icon name={TAP_ICONS[tap.kind]} size={tap.kind === 'web' ? 14 : 18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 4,
  },
  words: { flex: 1 },
  title: { fontSize: 13, lineHeight: 18 },
});
