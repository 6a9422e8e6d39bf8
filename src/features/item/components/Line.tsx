import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { Note } from './Block';

interface Props {
  mark: ReactNode;
  title: string;
  note?: string;
  /** Where a tap leads, if anywhere. */
  link?: { inApp?: boolean; follow: () => void };
}

/** A row of the checks, the reviews or the linked items. */
export function Line({ mark, title, note, link }: Props) {
  const content = (
    <>
      {mark}
      <View style={styles.words}>
        <Text variant="tab">{title}</Text>
        {!!note && <Note>{note}</Note>}
      </View>
    </>
  );
  return link ? (
    <Touchable role="link" onPress={link.follow} style={styles.line}>
      {content}
      <Icon name={link.inApp ? 'chevron-right' : 'open-in-new'} size={16} />
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});
