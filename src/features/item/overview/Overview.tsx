import { StyleSheet, View } from 'react-native';
import { webUrlOf } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Body } from '../components/Body';
import { Note } from '../components/layout';
import { useOpenedItem } from '../openedItem';
import { Heading } from './Heading';
import { Labels } from './Labels';
import { Links } from './Links';
import { PullStatus } from './PullStatus';

/** All that stands above the comments. */
export function Overview() {
  const { t } = useTranslation();
  const { item, conversation, isOpening, onFilter } = useOpenedItem();
  const { row } = item;
  return (
    <View style={styles.overview}>
      <Heading row={row} webUrl={webUrlOf(item)} />
      <Labels item={item} onFilter={onFilter} />
      {row.pull && <PullStatus pull={row.pull} />}
      {conversation ? (
        <>
          <Links item={item} links={conversation.links} />
          {!conversation.body.trim() && <Note>{t('item.noDescription')}</Note>}
          <Body
            id={row.id}
            source={conversation.body}
            reactions={conversation.reactions}
          />
          {conversation.extras?.hasEarlierEntries && (
            <Note>{t('item.earlierEvents')}</Note>
          )}
        </>
      ) : (
        isOpening && <Note>{t('common.loading')}</Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.gutter, paddingVertical: space.sm },
});
