import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { rollupNews } from '../../../core/alerts';
import type { ItemKey } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { ItemRow } from '../../../shared/item';
import { useOpenItem, type ScreenProps } from '../../../shared/navigation';
import { stylesHook } from '../../../shared/theme';
import { useItem, useTracker } from '../../../shared/tracker';
import { Page, StateCard } from '../../../shared/ui';

/** The items of the summary or digest that was tapped. They stay in place as they are read. */
export function RollupScreen({ navigation, route }: ScreenProps<'Rollup'>) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const { kind } = route.params;
  const [keys] = useState(() => {
    const { news, earlier } = rollupNews(tracker, kind);
    return [...news, ...earlier].map(({ item }) => item.key);
  });

  return (
    <Page
      layout="column"
      title={t(`alerts.rollup.pages.${kind}`)}
      onBack={navigation.goBack}
      testID="page:Rollup"
    >
      {keys.length === 0 ? (
        <StateCard icon="done-all" title={t('alerts.rollup.empty')} />
      ) : (
        <FlashList
          data={keys}
          keyExtractor={key => key}
          renderItem={({ item }) => <RollupRow itemKey={item} />}
        />
      )}
    </Page>
  );
}

function RollupRow({ itemKey }: { itemKey: ItemKey }) {
  const styles = useStyles();
  const openItem = useOpenItem();
  const item = useItem(itemKey);
  return (
    item && (
      <View style={styles.row}>
        <ItemRow item={item} onPress={openItem} />
      </View>
    )
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
