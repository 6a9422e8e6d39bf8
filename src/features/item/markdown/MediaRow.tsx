import type { ReactNode } from 'react';
import { View } from 'react-native';
import { URL } from 'whatwg-url-minimum';
import { useTranslation } from '../../../i18n';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { useFollowLink } from '../hooks/useFollowLink';

interface Props {
  role: 'button' | 'link';
  icon: ReactNode;
  title: string;
  note: string;
  onPress(): void;
}

/** Stands in for a video, or for an image that is not loaded. */
export function MediaRow({ icon, title, note, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...rest}>
      {icon}
      <View style={styles.words}>
        <Text variant="tab" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      </View>
    </Touchable>
  );
}

export function VideoLink({ href }: { href: string }) {
  const { t } = useTranslation();
  const follow = useFollowLink();
  return (
    <MediaRow
      role="link"
      icon={<Icon name="play-circle" />}
      title={t('markdown.video')}
      note={t('markdown.watchVideo', { host: new URL(href).host })}
      onPress={() => follow(href)}
    />
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
