import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { referenceOf, type Item, type ItemKey } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { ItemRow } from '../../../shared/item';
import { useOpenItem, useRootNavigation } from '../../../shared/navigation';
import { space, stylesHook } from '../../../shared/theme';
import {
  Button,
  Page,
  StateCard,
  Text,
  type IconName,
} from '../../../shared/ui';
import { useKnownItems, type KnownItems } from '../quietItems';

interface Props {
  page: 'Snoozed' | 'Muted';
  icon: IconName;
  select: (known: KnownItems) => Item[];
  onRestore: (key: ItemKey) => void;
}

/** The items that the user has silenced, each with a button that undoes it. */
export function QuietList({ page, icon, select, onRestore }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const openItem = useOpenItem();
  const known = useKnownItems();
  const items = select(known);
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
                {known.awaited().includes(item) ? (
                  <View style={styles.awaited}>
                    <Text>{referenceOf(item)}</Text>
                    <Text variant="caption" tone="quiet">
                      {t('settings.awaited')}
                    </Text>
                  </View>
                ) : (
                  <ItemRow item={item} onPress={openItem} />
                )}
              </View>
              <Button
                variant="bare"
                label={action}
                aria-label={t('settings.onItem', {
                  action,
                  title: item.row.title || referenceOf(item),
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
  awaited: { padding: space.md },
  restore: { maxWidth: '28%' },
}));
