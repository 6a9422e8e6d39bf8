import { useWindowDimensions, View } from 'react-native';
import type { GroupHeader } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { Icon, IconButton, Text, Touchable } from '../../../shared/ui';
import { groupTitle } from '../filter';
import { useCountsReady } from '../hooks/useCountsReady';
import { useMarkAllRead } from '../hooks/useMarkAllRead';

interface Props {
  header: GroupHeader;
  /** Its stuck copy, or the other tab's header, has the name. */
  unnamed: boolean;
  onToggle: (header: GroupHeader) => void;
}

export function GroupBar({ header, unnamed, onToggle }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counted = useCountsReady();
  const markAllRead = useMarkAllRead();
  const roomy = useWindowDimensions().fontScale < 1.3;
  const name = groupTitle(header);
  const unread = counted ? header.unread : 0;
  return (
    <View style={styles.bar}>
      <Touchable
        testID={unnamed ? undefined : header.id}
        aria-expanded={!header.collapsed}
        onPress={() => onToggle(header)}
        style={styles.toggle}
      >
        <Icon
          name={header.collapsed ? 'chevron-right' : 'keyboard-arrow-down'}
          size={18}
        />
        <Text variant="tab" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {counted && (
          <Text variant="meta" tone="quiet">
            {header.count}
          </Text>
        )}
        {unread > 0 && roomy && (
          <Text
            variant="caption"
            tone="quiet"
            numberOfLines={1}
            style={styles.unread}
          >
            {t('lists.groupUnread', { amount: unread })}
          </Text>
        )}
      </Touchable>
      {(unread > 0 || (counted && header.hasUnseen)) && (
        <IconButton
          icon="done-all"
          size={18}
          tone="quiet"
          label={t('lists.actions.readGroup', { name })}
          onPress={() => markAllRead(header.items())}
        />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingLeft: space.sm,
  },
  name: { flexShrink: 1 },
  unread: { flexShrink: 100, marginLeft: 'auto' },
}));
