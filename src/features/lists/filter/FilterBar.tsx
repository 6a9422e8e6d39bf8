import { useEffect, useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { caretAfterEdit, type Suggestion } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Pill, SearchField, Spinner, Text } from '../../../shared/ui';
import { FacetChips } from './FacetChips';
import { SortButton } from './SortButton';
import type { ListView } from './useListView';
import { ViewTabs } from './ViewTabs';
import { faultText } from './wording';

const SAVE_TYPING_AFTER_MS = 250;

/** The field, chips and saved views above a list. They all edit the one query. */
export function FilterBar({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const { controls } = view;
  const { state, update, setTyping, found } = controls;
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [fault] = found.faults;

  // Not on blur: in a browser, a press on a suggestion blurs the field first.
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () =>
      setTyping(null),
    );
    return () => hiding.remove();
  }, [setTyping]);

  const type = (query: string, caret = caretAfterEdit(state.query, query)) => {
    update(
      last => ({ ...last, query, viewLayout: query ? last.viewLayout : null }),
      SAVE_TYPING_AFTER_MS,
    );
    setTyping({ query, caret });
    strip.current?.scrollTo({ x: 0, animated: false });
  };
  const take = ({ query, caret }: Suggestion) => {
    field.current?.focus();
    type(query, caret);
  };

  const suggestions = found.suggestions.map(suggestion => (
    <Pill
      key={suggestion.label}
      label={
        suggestion.count === null
          ? suggestion.label
          : `${suggestion.label} · ${suggestion.count}`
      }
      icon="add"
      testID={`suggestion:${suggestion.label}`}
      onPress={() => take(suggestion)}
    />
  ));

  return (
    <View>
      <View style={styles.top}>
        <SearchField
          ref={field}
          label={t('filter.field')}
          placeholder={t('filter.placeholder')}
          value={state.query}
          invalid={!!fault}
          style={styles.field}
          trailing={
            view.searching && (
              <View style={styles.spinner}>
                <Spinner />
              </View>
            )
          }
          onChangeText={query => type(query)}
          onFocus={() =>
            setTyping({ query: state.query, caret: state.query.length })
          }
          onSubmitEditing={() => setTyping(null)}
        />
        <SortButton controls={controls} />
      </View>
      {fault && (
        <Text
          role="alert"
          variant="meta"
          tone="danger"
          numberOfLines={3}
          style={styles.fault}
        >
          {faultText(fault)}
        </Text>
      )}
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.strip}
      >
        {found.completing && suggestions}
        <FacetChips controls={controls} count={view.count} />
        {!found.completing && suggestions}
      </ScrollView>
      <ViewTabs controls={controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    paddingLeft: space.gutter,
    paddingRight: 2,
  },
  field: { flex: 1 },
  spinner: { paddingRight: space.sm },
  fault: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  strip: { gap: space.xs, paddingHorizontal: space.gutter },
});
