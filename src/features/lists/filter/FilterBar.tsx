import { useEffect, useRef, useState, type ComponentRef } from 'react';
import {
  Keyboard,
  ScrollView,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { caretAfterEdit, type Suggestion } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import {
  IconButton,
  Pill,
  SearchField,
  Spinner,
  Text,
} from '../../../shared/ui';
import { FacetChips } from './FacetChips';
import { SortButton } from './SortButton';
import type { ListView } from './useListView';
import { ViewTabs } from './ViewTabs';
import { faultText } from './wording';

const SAVE_TYPING_AFTER_MS = 250;
/** In a lower window, such as a phone on its side, the chips and views would leave the list one row. */
const LEAST_ROOMY_HEIGHT = 480;

/** The field, chips and saved views above a list. They all edit the one query. */
export function FilterBar({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { controls } = view;
  const { state, update, setTyping, found } = controls;
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [fault] = found.faults;
  const low = useWindowDimensions().height < LEAST_ROOMY_HEIGHT;
  const [unfolded, setUnfolded] = useState(false);
  const folded = low && !unfolded;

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
      // Until a term is begun these are all the keys, which would stand between a keyboard and the list.
      tabIndex={found.completing ? 0 : -1}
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
        {low && (
          <IconButton
            icon="filter-list"
            label={t('filter.unfold')}
            tone={unfolded ? 'accent' : 'text'}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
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
        {!folded && <FacetChips controls={controls} count={view.count} />}
        {!folded && !found.completing && suggestions}
      </ScrollView>
      {folded ? <View style={styles.rule} /> : <ViewTabs controls={controls} />}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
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
  rule: { height: space.xs, borderBottomWidth: 1, borderColor: colors.line },
}));
