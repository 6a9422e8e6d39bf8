import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { ItemRow, useNow } from '../../../shared/item';
import { stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { sampleItem } from '../sampleItem';

/** Leaves most of a small screen to the options, whatever the size of the text. */
const MOST_OF_SCREEN = 0.34;

export function SampleRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const now = useNow();
  const server = useSnapshot(({ servers }) => servers[0]);
  return (
    server && (
      <View
        role="group"
        aria-label={t('display.sample.name')}
        testID="sample-row"
        style={styles.frame}
      >
        <ScrollView style={{ maxHeight: height * MOST_OF_SCREEN }}>
          <ItemRow item={sampleItem(server, now)} unnamed />
        </ScrollView>
      </View>
    )
  );
}

const useStyles = stylesHook(({ colors }) => ({
  frame: {
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
