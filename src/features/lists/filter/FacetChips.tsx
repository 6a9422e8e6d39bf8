import { Keyboard, StyleSheet } from 'react-native';
import { FACETS, readChoice, type Facet } from '../../../core/query';
import { Pill } from '../../../shared/ui';
import { FacetSheet } from './FacetSheet';
import type { Controls } from './useListView';
import { useSubjectSheet } from './useSubjectSheet';
import { chipText } from './wording';

interface Props {
  controls: Controls;
  /** Items that the query matches now. */
  count: number;
}

export function FacetChips({ controls, count }: Props) {
  const [picking, pick] = useSubjectSheet<Facet>();

  const open = (facet: Facet) => {
    Keyboard.dismiss();
    controls.setTyping(null);
    pick(facet);
  };

  return (
    <>
      {FACETS.map(facet => {
        const choice = readChoice(controls.state.query, facet);
        return (
          <Pill
            key={facet}
            label={chipText(facet, choice)}
            selected={choice.values.length > 0}
            trailingIcon="keyboard-arrow-down"
            testID={`facet:${facet}`}
            style={styles.chip}
            onPress={() => open(facet)}
          />
        );
      })}
      {picking && (
        <FacetSheet
          key={picking.key}
          facet={picking.subject}
          controls={controls}
          count={count}
          {...picking.sheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 220 } });
