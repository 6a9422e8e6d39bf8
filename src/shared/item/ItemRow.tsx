import { View, type ViewProps } from 'react-native';
import type { Item, ItemKey } from '../../core/model/item';
import { useTranslation } from '../../i18n';
import { fonts, space, stylesHook } from '../theme';
import { Avatar, CountBadge, Text, Touchable } from '../ui';
import { CiDot } from './CiDot';
import { withEmoji } from '../../core/text';
import type { LabelFilter } from './LabelChip';
import { arrangeLabels } from './labelLayout';
import { MarkChip } from './MarkChip';
import { marksOf } from './marks';
import { RowByline } from './RowByline';
import { RowDetails } from './RowDetails';
import { RowLabels } from './RowLabels';
import { useRowSettings } from './useRowSettings';

interface Props extends Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  item: Item;
  onPress?: (key: ItemKey) => void;
  onLongPress?: (key: ItemKey) => void;
  onLabel?: LabelFilter;
  /** It is open in the pane beside the list. */
  selected?: boolean;
  /** It is mounted but out of sight, or a sample, so it does not answer to the item's name. */
  unnamed?: boolean;
}

export function ItemRow({
  item,
  onPress,
  onLongPress,
  onLabel,
  selected,
  unnamed,
  ...accessibility
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const show = useRowSettings();
  const { key, repo, row, muted, unreadCount } = item;
  const compact = show.compactRows;
  const calls = item.badgeCount > 0;
  const labels = show.showLabels
    ? arrangeLabels(item.labels, show.pinnedLabels, show.hiddenLabels)
    : [];
  const dot = show.showStatus && item.ci && <CiDot state={item.ci} />;
  const marks = marksOf(item, show).map(mark => (
    <MarkChip key={mark} mark={mark} greyed={muted} brief={compact} />
  ));
  const chips = labels.length > 0 && (
    <RowLabels
      labels={labels}
      look={show.labelStyle}
      greyed={muted}
      compact={compact}
      onFilter={onLabel}
    />
  );

  return (
    <Touchable
      testID={unnamed ? undefined : `row:${repo.fullName}#${row.number}`}
      aria-current={selected || undefined}
      accessibilityHint={selected ? t('lists.beingRead') : undefined}
      onPress={() => onPress?.(key)}
      onLongPress={onLongPress && (() => onLongPress(key))}
      style={[
        styles.row,
        compact && styles.compact,
        selected && styles.selected,
      ]}
      {...accessibility}
    >
      {selected && <View style={styles.edge} />}
      {show.showAvatars && (
        <View style={muted && styles.faded}>
          <Avatar
            name={row.author}
            url={row.avatarUrl}
            size={compact ? 20 : 34}
          />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text
            variant={compact ? 'label' : 'title'}
            tone={muted ? 'quiet' : 'text'}
            numberOfLines={compact ? 1 : show.titleLines}
            style={[styles.title, !calls && fonts.semiBold]}
          >
            {withEmoji(row.title)}
          </Text>
          <View style={styles.signals}>
            {compact && marks}
            {dot}
            <CountBadge
              count={unreadCount}
              tone={calls ? 'accent' : 'quiet'}
              testID="unread-count"
              role="img"
              aria-label={t('lists.unread', { count: unreadCount })}
            />
          </View>
        </View>
        <RowByline item={item} show={show} />
        <RowDetails item={item} show={show} />
        {(chips || (!compact && marks.length > 0)) && (
          <View style={[styles.footer, !compact && styles.apart]}>
            {!compact && marks}
            {chips}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.gutter,
  },
  compact: { paddingVertical: 7 },
  selected: { backgroundColor: colors.accentTint },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  faded: { opacity: 0.45 },
  body: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  title: { flex: 1 },
  signals: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 20,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
  apart: { marginTop: space.xs },
}));
