import { sumBy } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/model/item';
import { DAY_MS } from '../../core/model/time';
import { space } from '../theme';
import { CiDot } from './CiDot';
import { waitFact, type Fact } from './facts';
import { FactIcon, FactText, WaitText } from './FactText';
import type { LabelFilter } from './LabelChip';
import { textWidth } from './labelLayout';
import { reviewFacts } from './reviewFacts';
import { shownWait } from './rowFacts';
import { RowLabels } from './RowLabels';
import type { RowSettings } from './useRowSettings';

interface Props {
  item: Item;
  facts: Fact[];
  show: RowSettings;
  /** The line's width, divided by the font scale. */
  room: number;
  onLabel?: LabelFilter;
}

const ICON_WIDTH = 23;
/** A fact's letters are larger than a label's. */
const TEXT_SCALE = 1.1;
const LEAST_LABELS_WIDTH = 60;

const widthOf = (facts: Fact[]) =>
  sumBy(facts, ({ text }) => ICON_WIDTH + textWidth(text) * TEXT_SCALE);

/** What the item wants, its labels, then its reviews and CI. */
export function RowFooter({ item, facts, show, room, onLabel }: Props) {
  const wait = shownWait(item, show);
  const reviews = show.showReviews ? reviewFacts(item.row) : [];
  const ci = show.showStatus && item.ci;
  const labelled = show.showLabels && item.labels.length > 0;
  if (!wait && !ci && !labelled && facts.length + reviews.length === 0)
    return null;

  const progressWidth = widthOf(reviews) + (ci ? ICON_WIDTH : 0);
  const labelsWidth = labelled ? LEAST_LABELS_WIDTH : 0;
  // Labels, reviews and CI go on to a line of their own if they cannot have this much.
  const restWidth = labelsWidth + progressWidth;
  const waitWidth = wait
    ? widthOf([waitFact(wait, item.row, wait.since + DAY_MS)])
    : 0;
  const free = room - progressWidth - waitWidth;
  const allFit = widthOf(facts) + labelsWidth <= free;
  // Short of room, only the first keeps its words.
  const worded = allFit ? facts : facts.slice(0, wait ? 0 : 1);
  const brief = facts.slice(worded.length);

  // Keyed by place, so that a recycled row keeps its views.
  return (
    <View style={styles.footer}>
      {wait && <WaitText wait={wait} row={item.row} />}
      {worded.map((fact, place) => (
        <FactText key={place} {...fact} />
      ))}
      {brief.map((fact, place) => (
        <FactIcon key={place} {...fact} />
      ))}
      <View
        style={[styles.rest, { flexBasis: `${(restWidth / room) * 100}%` }]}
      >
        {labelled && (
          <RowLabels
            item={item}
            show={show}
            room={free - widthOf(worded) - brief.length * ICON_WIDTH}
            onFilter={onLabel}
            style={styles.labels}
          />
        )}
        {reviews.map((fact, place) => (
          <FactText key={place} {...fact} />
        ))}
        {ci && <CiDot state={ci} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    rowGap: 2,
    minHeight: 18,
    marginTop: 4,
  },
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
  },
  labels: { flexGrow: 1, flexBasis: 0 },
});
