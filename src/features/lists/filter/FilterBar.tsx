import { useEffect, useRef, useState, type ComponentRef } from 'react';
import {
  Keyboard,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { caretAfterEdit, withNextView } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { useShortcuts } from '../../../shared/keys';
import { useUpdateList } from '../../../shared/listState';
import { space, stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { IconButton, SearchField, Spinner, Text } from '../../../shared/ui';
import { ChipStrip } from './ChipStrip';
import { HiddenMatches } from './HiddenMatches';
import { SortButton } from './SortButton';
import { useFocusWithin } from './useFocusWithin';
import type { ListView } from './useListView';
import { ViewTabs } from './ViewTabs';
import { faultText } from './wording';

const SAVE_TYPING_AFTER_MS = 250;
/** In a lower window, such as a phone on its side, the chips and views would leave the list one row. */
const LEAST_ROOMY_HEIGHT = 480;

/** The field, chips and saved views above a list. */
export function FilterBar({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const update = useUpdateList();
  const { kind, controls } = view;
  const { state, inView, typed } = controls;
  const { setTyping } = typed;
  const [fault] = typed.filter.faults;
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const [focused, focusHandlers] = useFocusWithin(() => setTyping(undefined));
  const low = useWindowDimensions().height < LEAST_ROOMY_HEIGHT;
  const [unfolded, setUnfolded] = useState(false);
  const folded = low && !unfolded;
  const holdsFilter = state.query.trim() !== '';

  const views = useSnapshot(({ settings }) => settings.savedViews);
  useShortcuts({
    filter: () => field.current?.focus(),
    nextView: () => update(kind, last => withNextView(last, views, 1)),
    previousView: () => update(kind, last => withNextView(last, views, -1)),
  });

  // Android's Back hides the keyboard and leaves the focus where it is.
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () =>
      setTyping(undefined),
    );
    return () => hiding.remove();
  }, [setTyping]);

  const type = (query: string, caret?: number) => {
    const before = update(
      kind,
      last => ({ ...last, query }),
      SAVE_TYPING_AFTER_MS,
    );
    if (before)
      setTyping({ query, caret: caret ?? caretAfterEdit(before.query, query) });
  };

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
          onFocus={() => {
            focusHandlers.onFocus();
            setTyping(last =>
              last?.query === state.query
                ? last
                : { query: state.query, caret: state.query.length },
            );
          }}
          onBlur={focusHandlers.onBlur}
          onSubmitEditing={() => setTyping(undefined)}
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
        <SortButton kind={kind} view={inView.view} layout={inView.layout} />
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
      <ChipStrip
        view={view}
        withFacets={low ? unfolded : focused || holdsFilter}
        focusHandlers={focusHandlers}
        onSuggestion={(query, caret) => {
          field.current?.focus();
          type(query, caret);
        }}
      />
      {folded ? (
        <View style={styles.rule} />
      ) : (
        <ViewTabs
          kind={kind}
          viewId={view.viewId}
          edited={holdsFilter || state.viewLayout !== null}
        />
      )}
      {view.filtered && view.hiddenCount > 0 && view.count > 0 && (
        <HiddenMatches count={view.hiddenCount} onShow={view.showHidden} />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingTop: 5,
    paddingLeft: space.gutter,
    paddingRight: 2,
  },
  field: { flex: 1 },
  spinner: { paddingRight: space.sm },
  fault: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  rule: { height: space.xs, borderBottomWidth: 1, borderColor: colors.line },
}));
