import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';

interface Props {
  count: number;
  onShow: () => void;
}

export function HiddenMatches({ count, onShow }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable style={styles.line} onPress={onShow}>
      <Icon name="visibility-off" size={16} />
      <Text variant="meta" tone="quiet" style={styles.words}>
        {t('filter.hidden.more', { count })}
      </Text>
      <Text variant="tab" tone="accent">
        {t('filter.hidden.show')}
      </Text>
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
