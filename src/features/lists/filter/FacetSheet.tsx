import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  fold,
  hasValue,
  toggleValue,
  type Facet,
  type FacetOption,
  type MatchMode,
} from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { radius, space } from '../../../shared/theme';
import {
  Button,
  SearchField,
  Sheet,
  SheetOption,
  Text,
} from '../../../shared/ui';
import { PillChoice } from './PillChoice';
import { useFacetChoice } from './useFacetChoice';
import type { Controls } from './useListView';
import { valueText } from './wording';

interface Props {
  facet: Facet;
  controls: Controls;
  count: number;
  visible: boolean;
  onClose: () => void;
}

/** Only labels come several to an item. */
const modesOf = (facet: Facet): MatchMode[] =>
  facet === 'label' ? ['any', 'all', 'none'] : ['any', 'none'];

/** Picks repositories, labels, authors or states. The list behind it follows each tap. */
export function FacetSheet({ facet, controls, count, ...sheet }: Props) {
  const { t } = useTranslation();
  const { options, choice, choose } = useFacetChoice(controls, facet);
  const [search, setSearch] = useState('');
  const sought = fold(search.trim());
  const shown = options.filter(({ value }) =>
    fold(`${value} ${valueText(facet, value)}`).includes(sought),
  );

  const renderOption = ({ item }: { item: FacetOption }) => (
    <SheetOption
      role="checkbox"
      label={valueText(facet, item.value)}
      help={
        hasValue(choice.excluded, item.value)
          ? t('filter.picker.excluded')
          : undefined
      }
      selected={hasValue(choice.values, item.value)}
      testID={`option:${item.value}`}
      leading={
        !!item.color && (
          <View style={[styles.dot, { backgroundColor: `#${item.color}` }]} />
        )
      }
      trailing={
        <Text variant="meta" tone="quiet">
          {item.count}
        </Text>
      }
      onPress={() => choose(toggleValue(choice, item.value))}
    />
  );

  return (
    <Sheet
      {...sheet}
      title={t(`filter.facets.${facet}`)}
      closeLabel={t('filter.picker.show', { count })}
      scroll={false}
      header={
        facet !== 'state' && (
          <SearchField
            label={t('filter.picker.search')}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
      footer={
        <View style={styles.footer}>
          <PillChoice
            label={t('filter.picker.match')}
            values={modesOf(facet)}
            labelOf={mode => t(`filter.picker.modes.${mode}`)}
            value={choice.mode}
            onChange={mode => choose({ ...choice, mode })}
          />
          <Button
            variant="bare"
            label={t('common.clear')}
            disabled={choice.values.length + choice.excluded.length === 0}
            onPress={() => choose({ ...choice, values: [], excluded: [] })}
          />
        </View>
      }
    >
      <FlatList
        data={shown}
        keyExtractor={({ value }) => value}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
        ListEmptyComponent={
          <Text tone="quiet">{t('filter.picker.nothing')}</Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  options: { gap: space.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
