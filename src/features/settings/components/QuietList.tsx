import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { Item, ItemKey } from '../../../core/model/item';
import type { Snapshot } from '../../../core/model/snapshot';
import { useTranslation } from '../../../i18n';
import { ItemRow } from '../../../shared/item';
import { useOpenItem, useRootNavigation } from '../../../shared/navigation';
import { space, stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Button, Page, StateCard, type IconName } from '../../../shared/ui';

interface Props {
  page: 'Snoozed' | 'Muted';
  icon: IconName;
  select: (items: Snapshot['items']) => Item[];
  onRestore: (key: ItemKey) => void;
}

/** The items that the user has silenced, each with a button that undoes it. */
export function QuietList({ page, icon, select, onRestore }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const openItem = useOpenItem();
  const all = useSnapshot(snapshot => snapshot.items);
  const items = useMemo(() => select(all), [select, all]);
  const action = t(`settings.${page}.restore`);

  return (
    <Page
      layout="column"
      title={t(`settings.pages.${page}`)}
      onBack={navigation.goBack}
      testID={`page:${page}`}
    >
      {items.length === 0 ? (
        <StateCard
          icon={icon}
          title={t(`settings.${page}.empty`)}
          message={t(`settings.${page}.emptyHelp`)}
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={item => item.key}
          renderItem={({ item }) => (
            <View style={styles.line}>
              <View style={styles.item}>
                <ItemRow item={item} onPress={openItem} />
              </View>
              <Button
                variant="bare"
                label={action}
                aria-label={t('settings.onItem', {
                  action,
                  title: item.row.title,
                })}
                onPress={() => onRestore(item.key)}
                style={styles.restore}
              />
            </View>
          )}
        />
      )}
    </Page>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  item: { flex: 1 },
  restore: { maxWidth: '28%' },
}));
