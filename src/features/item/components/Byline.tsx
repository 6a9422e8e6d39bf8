import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Authored } from '../../../core/model/item';
import { space } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Avatar, Text } from '../../../shared/ui';

interface Props {
  who: Authored & { avatarUrl?: string };
  note: string;
  /** Stands between the name and the note. */
  children?: ReactNode;
}

export function Byline({ who, note, children }: Props) {
  const showAvatars = useSnapshot(({ settings }) => settings.showAvatars);
  return (
    <View style={styles.byline}>
      {showAvatars && (
        <Avatar name={who.author} url={who.avatarUrl} size={22} />
      )}
      <View style={styles.words}>
        <Text
          variant="label"
          tone="accent"
          numberOfLines={1}
          style={styles.shrinking}
        >
          {who.author}
        </Text>
        {children}
        <Text variant="caption" tone="quiet" style={styles.shrinking}>
          {note}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  shrinking: { flexShrink: 1 },
});
