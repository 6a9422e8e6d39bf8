import { StyleSheet, View } from 'react-native';
import type { Item, Row } from '../../core/model/item';
import type { Wait } from '../../core/model/turn';
import { Icon, Text } from '../ui';
import {
  detailedState,
  stateFact,
  turnFact,
  waitFact,
  type Fact,
} from './facts';
import { useNow } from './useNow';

/** It has no pill, so that only labels look like labels. */
export function FactText({ icon, tone, text, spoken }: Fact) {
  return (
    <View
      role={spoken ? 'img' : undefined}
      aria-label={spoken}
      style={styles.fact}
    >
      <Icon name={icon} size={14} tone={tone} />
      <Text
        variant={tone === 'quiet' ? 'caption' : 'meta'}
        tone={tone}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

/** Draws the icon alone, and only speaks the words. */
export const FactIcon = ({ icon, tone, text }: Fact) => (
  <Icon name={icon} size={15} tone={tone} label={text} />
);

export const WaitText = ({ wait, row }: { wait: Wait; row: Row }) => (
  <FactText {...waitFact(wait, row, useNow())} />
);

/** Why an item is the user's turn, or on whom it waits, or nothing. */
export function TurnText({
  item: { turn, asked, waiting, row },
}: {
  item: Item;
}) {
  if (turn) return <FactText {...turnFact(turn, asked)} />;
  return waiting && <WaitText wait={waiting} row={row} />;
}

export function StateText({ row }: { row: Row }) {
  return <FactText {...stateFact(detailedState(row))} />;
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
  text: { flexShrink: 1 },
});
