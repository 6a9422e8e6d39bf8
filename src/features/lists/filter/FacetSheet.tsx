import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  optionRows,
  toggleValue,
  type Facet,
  type MatchMode,
  type OptionRow,
} from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Button, SearchField, Sheet, Text } from '../../../shared/ui';
import { FacetRow } from './FacetRow';
import { PillChoice } from './PillChoice';
import { useFacetChoice } from './useFacetChoice';
import type { ListView } from './useListView';

interface Props {
  facet: Facet;
  view: ListView;
  visible: boolean;
  onClose: () => void;
}

/** Only labels come several to an item. */
const modesOf = (facet: Facet): MatchMode[] =>
  facet === 'label' ? ['any', 'all', 'none'] : ['any', 'none'];

/** Picks repositories, labels, authors or states. The list behind it follows each tap. */
export function FacetSheet({ facet, view, ...sheet }: Props) {
  const { t } = useTranslation();
  const { options, choice, choose } = useFacetChoice(view, facet);
  const [search, setSearch] = useState('');
  const [unfolded, setUnfolded] = useState<string[]>([]);

  const renderOption = ({ item }: { item: OptionRow }) => (
    <FacetRow
      facet={facet}
      option={item}
      choice={choice}
      onPress={() => choose(toggleValue(choice, item.value))}
      onUnfold={() => setUnfolded(xor(unfolded, [item.value]))}
    />
  );

  return (
    <Sheet
      {...sheet}
      title={t(`filter.facets.${facet}`)}
      closeLabel={t('filter.picker.show', { count: view.count })}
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
        data={optionRows(options, search, unfolded)}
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
  options: { gap: space.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
