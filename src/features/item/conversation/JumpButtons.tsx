import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { radius, space, stylesHook } from '../../../shared/theme';
import { IconButton } from '../../../shared/ui';
import type { Scroller } from './Scroller';

export function JumpButtons({ scroller }: { scroller: Scroller }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.buttons, { marginBottom }]}>
      <IconButton
        icon="vertical-align-top"
        size={18}
        tone="quiet"
        label={t('item.toTop')}
        onPress={() => scroller.toTop()}
      />
      <IconButton
        icon="vertical-align-bottom"
        size={18}
        tone="quiet"
        label={t('item.toEnd')}
        onPress={() => scroller.toEnd()}
      />
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
