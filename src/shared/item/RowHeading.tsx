import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/model/item';
import { isActive } from '../../core/model/rules';
import { withEmoji } from '../../core/text';
import { t } from '../../i18n';
import { fonts } from '../theme';
import { CountBadge, Icon, Text } from '../ui';
import { hasUnread } from './hasUnread';
import type { RowSettings } from './useRowSettings';

interface Props {
  item: Item;
  show: RowSettings;
  /** Icons that stand before the count. */
  children?: ReactNode;
}

export function RowHeading({ item, show, children }: Props) {
  const { row, muted, starred, unreadCount } = item;
  const isNew = isActive(item) && hasUnread(item);
  return (
    <View style={styles.heading}>
      <Text
        variant="rowTitle"
        tone={muted ? 'quiet' : 'text'}
        numberOfLines={show.compactRows ? 1 : show.titleLines}
        style={isNew ? styles.newTitle : styles.title}
      >
        {withEmoji(row.title)}
      </Text>
      {(children || starred || unreadCount > 0) && (
        <View style={styles.icons}>
          {children}
          {starred && (
            <Icon
              name="star-filled"
              size={16}
              tone="warning"
              label={t('lists.results.starred')}
            />
          )}
          {unreadCount > 0 && (
            <CountBadge
              count={unreadCount}
              tone={isNew ? 'accent' : 'quiet'}
              testID="unread-count"
              role="img"
              aria-label={t('lists.unread', { count: unreadCount })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
  newTitle: { flex: 1, ...fonts.semiBold },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 5, minHeight: 19 },
});
