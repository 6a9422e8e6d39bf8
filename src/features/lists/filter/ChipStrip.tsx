import { useEffect, useRef, type ComponentRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { FACETS, readChoice, type Facet } from '../../../core/query';
import { useUpdateList } from '../../../shared/listState';
import { space } from '../../../shared/theme';
import { Pill } from '../../../shared/ui';
import { FacetSheet } from './FacetSheet';
import type { ListView } from './useListView';
import { useSubjectSheet } from './useSubjectSheet';
import { chipText, suggestionText } from './wording';

interface ChipProps {
  facet: Facet;
  query: string;
  onPress: (facet: Facet) => void;
}

function FacetChip({ facet, query, onPress }: ChipProps) {
  const choice = readChoice(query, facet);
  return (
    <Pill
      label={chipText(facet, choice)}
      selected={choice.values.length > 0}
      trailingIcon="keyboard-arrow-down"
      testID={`facet:${facet}`}
      style={styles.chip}
      onPress={() => onPress(facet)}
    />
  );
}

interface Props {
  view: ListView;
  withFacets: boolean;
  focusHandlers: { onFocus: () => void; onBlur: () => void };
  onSuggestion: (query: string, caret: number) => void;
}

/** The pickers' chips, and suggestions for what is being typed. */
export function ChipStrip({
  view,
  withFacets,
  focusHandlers,
  onSuggestion,
}: Props) {
  const update = useUpdateList();
  const [picking, pick] = useSubjectSheet<Facet>();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const { kind, controls } = view;
  const { applied, completion } = controls.typed;
  const completing =
    completion?.completing && completion.suggestions.length > 0;
  const facetsShown = withFacets || !!picking;
  const latest = useRef(applied);

  useEffect(() => {
    latest.current = applied;
    if (completing) strip.current?.scrollTo({ x: 0, animated: false });
  }, [applied, completing, completion]);

  const open = (facet: Facet) => {
    Keyboard.dismiss();
    // The picker takes the place of a half-typed term, which would leave it nothing to count.
    update(kind, last => ({ ...last, query: latest.current }));
    pick(facet);
  };

  const suggestions = completion?.suggestions.map((suggestion, at) => (
    <Pill
      key={at}
      label={suggestionText(suggestion)}
      // Until a term is begun these are just keys, which would stand between a keyboard and the list.
      tabIndex={completing ? 0 : -1}
      testID={`suggestion:${suggestion.label}`}
      onPress={() => onSuggestion(suggestion.query, suggestion.caret)}
    />
  ));

  return (
    <>
      {(facetsShown || completing) && (
        <View {...focusHandlers}>
          <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.strip}
          >
            {completing && suggestions}
            {facetsShown &&
              FACETS.map(facet => (
                <FacetChip
                  key={facet}
                  facet={facet}
                  query={applied}
                  onPress={open}
                />
              ))}
            {!completing && suggestions}
          </ScrollView>
        </View>
      )}
      {picking && (
        <FacetSheet
          key={picking.key}
          facet={picking.subject}
          view={view}
          {...picking.sheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs, paddingHorizontal: space.gutter },
  chip: { maxWidth: 220 },
});
