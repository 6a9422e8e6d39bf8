import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

export function NewsRule() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="news-rule" style={styles.rule}>
      <View style={styles.line} />
      <Text role="heading" variant="chip" tone="accent">
        {t('item.news.rule')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  rule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
