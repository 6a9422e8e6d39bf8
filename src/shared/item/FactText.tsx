import { StyleSheet, View } from 'react-native';
import type { Item, Row } from '../../core/model/item';
import type { Wait } from '../../core/model/turn';
import { useTranslation } from '../../i18n';
import { Chip, Icon, Text } from '../ui';
import { stateFact, turnFact, waitFact, type Fact } from './facts';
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
      <Text variant="meta" tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const WaitText = ({ wait }: { wait: Wait }) => (
  <FactText {...waitFact(wait, useNow())} />
);

/** Why an item is the user's turn, or on whom it waits, or nothing. */
export function TurnText({ item: { turn, asked, waiting } }: { item: Item }) {
  useTranslation();
  if (turn) return <FactText {...turnFact(turn, asked)} />;
  return waiting && <WaitText wait={waiting} />;
}

export function StateChip({ row }: { row: Row }) {
  useTranslation();
  const { icon, tone, text } = stateFact(row);
  return <Chip icon={icon} tone={tone} label={text} />;
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
  text: { flexShrink: 1 },
});
