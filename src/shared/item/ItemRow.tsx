import { View, type ViewProps } from 'react-native';
import { referenceOf, type Item, type ItemKey } from '../../core/model/item';
import { t } from '../../i18n';
import { radius, space, stylesHook } from '../theme';
import { Avatar, Icon, Touchable } from '../ui';
import { CiDot } from './CiDot';
import { FactIcon } from './FactText';
import type { LabelFilter } from './LabelChip';
import { RowDetails } from './RowDetails';
import { rowFacts } from './rowFacts';
import { RowFooter } from './RowFooter';
import { RowHeading } from './RowHeading';
import { RowLabels } from './RowLabels';
import { RowMeta } from './RowMeta';
import { useRowSettings } from './useRowSettings';

interface Props extends Omit<ViewProps, 'children' | 'hitSlop'> {
  item: Item;
  onPress?: (key: ItemKey) => void;
  onLongPress?: () => void;
  onLabel?: LabelFilter;
  /** It is open in the pane beside the list. */
  current?: boolean;
  /** Given while rows are being selected. */
  checked?: boolean;
  /** It is listed under its section's header. */
  underSection?: boolean;
  /** Its width, divided by the font scale. */
  room?: number;
  /** It is mounted but out of sight, or a sample, so it does not answer to the item's name. */
  unnamed?: boolean;
}

/** With less room than this, as at large text sizes, one line would cut off the last event. */
const CRAMPED = 280;

export function ItemRow({
  item,
  onPress,
  onLabel,
  current,
  checked,
  underSection = false,
  room = 360,
  unnamed,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const show = useRowSettings();
  const compact = show.compactRows;
  const selecting = checked !== undefined;
  const facts = rowFacts(item, show, underSection);
  const avatarSize = compact ? 22 : 34;
  const textRoom = room - 2 * space.gutter - avatarSize - space.sm;

  return (
    <Touchable
      testID={unnamed ? undefined : `row:${referenceOf(item)}`}
      role={selecting ? 'checkbox' : 'link'}
      aria-checked={checked}
      aria-current={current || undefined}
      accessibilityHint={current ? t('lists.beingRead') : undefined}
      onPress={() => onPress?.(item.key)}
      style={[styles.row, style, (current || checked) && styles.tinted]}
      {...rest}
    >
      {selecting ? (
        <Icon
          name={checked ? 'check-circle-filled' : 'radio-button-unchecked'}
          size={avatarSize}
          tone={checked ? 'accent' : 'quiet'}
        />
      ) : (
        show.showAvatars && (
          <Avatar
            name={item.row.author}
            url={item.row.avatarUrl}
            size={avatarSize}
            faded={item.muted}
          />
        )
      )}
      {compact ? (
        <View style={styles.body}>
          <RowHeading item={item} show={show}>
            {facts.map((fact, place) => (
              <FactIcon key={place} {...fact} />
            ))}
            {show.showStatus && item.ci && <CiDot state={item.ci} />}
          </RowHeading>
          <View style={styles.secondLine}>
            <RowMeta item={item} show={show} />
            {show.showLabels && (
              <RowLabels
                item={item}
                show={show}
                room={textRoom * 0.4}
                onFilter={onLabel}
                style={styles.compactLabels}
              />
            )}
          </View>
          <RowDetails item={item} show={show} />
        </View>
      ) : (
        <View style={styles.body}>
          <RowHeading item={item} show={show} />
          <RowMeta item={item} show={show} lines={room < CRAMPED ? 2 : 1} />
          <RowDetails item={item} show={show} />
          <RowFooter
            item={item}
            facts={facts}
            show={show}
            room={textRoom}
            onLabel={onLabel}
          />
        </View>
      )}
      {item.unseen && show.showUnseen && (
        <View
          testID="unseen-dot"
          role="img"
          aria-label={t('lists.unseen')}
          style={styles.unseen}
        />
      )}
      {current && <View style={styles.edge} />}
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 9,
  },
  tinted: { backgroundColor: colors.accentTint },
  body: { flex: 1 },
  secondLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: 18,
    marginTop: 2,
    marginBottom: -2,
  },
  compactLabels: { flexShrink: 0, maxWidth: '45%' },
  unseen: {
    position: 'absolute',
    top: 6,
    left: 8,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
}));
