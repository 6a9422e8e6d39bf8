import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { size, space } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Note } from '../components/layout';
import { useOpenedItem } from '../openedItem';

/** Says why there are no comments, and leaves room for the buttons that float over the list. */
export function EndNotes() {
  const { t } = useTranslation();
  const { conversation } = useOpenedItem();
  const { bottom } = useSafeAreaInsets();
  const synced = useSnapshot(({ settings }) => settings.syncComments);
  const note = synced
    ? conversation?.comments.length === 0 && t('item.noComments')
    : t('item.commentsOff');
  return (
    <View style={[styles.end, { marginBottom: bottom }]}>
      {note && <Note>{note}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: space.gutter, paddingBottom: size.touch + space.sm },
});
