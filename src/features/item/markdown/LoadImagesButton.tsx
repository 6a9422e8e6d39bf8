import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { useImageLoader } from './useImages';

/** For images that have no such button of their own: badges, and those to try again. */
export function LoadImagesButton() {
  const { t } = useTranslation();
  const { waiting, anyFailed, hosts, load } = useImageLoader();
  return (
    (anyFailed || waiting.some(image => image.small)) && (
      <Touchable onPress={load} style={styles.button}>
        <Icon name="image" tone="accent" size={18} />
        <Text variant="meta" tone="accent" style={styles.words}>
          {t('markdown.loadImages', { count: waiting.length, hosts })}
        </Text>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
