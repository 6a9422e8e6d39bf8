import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { optionRows } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { LabelFace } from '../../../shared/item';
import type { ScreenProps } from '../../../shared/navigation';
import { space, stylesHook } from '../../../shared/theme';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import {
  Page,
  SearchField,
  SectionCard,
  StateCard,
  Text,
} from '../../../shared/ui';
import { ChoiceTiles } from '../components/ChoiceTiles';
import { LabelRow } from '../components/LabelRow';
import { labelChoices } from '../labelChoices';

const SAMPLE = { name: 'bug', color: 'd73a4a', description: '' };

export function LabelsScreen({ navigation }: ScreenProps<'Labels'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tracker = useTracker();
  const items = useSnapshot(snapshot => snapshot.items);
  const [search, setSearch] = useState('');
  const [unfolded, setUnfolded] = useState<string[]>([]);
  // Earlier choices lead the list. New ones do not reorder it, or the row would slip from under the finger.
  const [chosen] = useState(() => {
    const { pinnedLabels, hiddenLabels } = tracker.snapshot().settings;
    return [...pinnedLabels, ...hiddenLabels];
  });
  const options = useMemo(
    () => labelChoices([...items.pr, ...items.issue], chosen),
    [items, chosen],
  );
  const emptiness = options.length === 0 ? 'none' : 'noMatch';

  return (
    <Page
      title={t('display.labels.title')}
      onBack={navigation.goBack}
      layout="column"
    >
      <FlashList
        data={optionRows(options, search, unfolded)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <LabelRow
            option={item}
            onUnfold={() => setUnfolded(last => xor(last, [item.value]))}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.head}>
            <SectionCard
              icon="label"
              title={t('display.labels.style')}
              help={t('display.labels.styleHelp')}
              padded
            >
              <ChoiceTiles
                label={t('display.labels.style')}
                setting="labelStyle"
                nameOf={value => t(`display.labels.${value}`)}
                renderPicture={value => (
                  <LabelFace label={SAMPLE} look={value} />
                )}
              />
            </SectionCard>
            <View>
              <Text role="heading" aria-level={2} variant="title">
                {t('display.labels.arrange')}
              </Text>
              <Text variant="caption" tone="quiet">
                {t('display.labels.arrangeHelp')}
              </Text>
            </View>
            <SearchField
              label={t('display.labels.search')}
              placeholder={t('display.labels.search')}
              value={search}
              onChangeText={setSearch}
            />
          </View>
        }
        ListEmptyComponent={
          <StateCard
            icon="label"
            title={t(`display.labels.${emptiness}`)}
            message={t(`display.labels.${emptiness}Help`)}
          />
        }
      />
    </Page>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  head: {
    gap: space.gutter,
    padding: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
