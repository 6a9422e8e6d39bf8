import { Text as InheritingText, View } from 'react-native';
import type { ImageSpan } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { fonts, stylesHook, typeScale } from '../../../shared/theme';
import { Icon } from '../../../shared/ui';
import { inlineSize } from './imageLayout';
import { Picture } from './Picture';
import { useImageStates } from './useImages';

/** A badge or icon inside a `Text`. Until it is loaded, its description stands in. */
export function InlineImage({ image }: { image: ImageSpan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useImageStates()[image.src];

  if (typeof state === 'object') {
    return (
      <View
        accessible
        role="img"
        aria-label={image.alt || t('markdown.image')}
        style={[styles.inLine, inlineSize(image, state)]}
      >
        <Picture src={image.src} loaded={state} />
      </View>
    );
  }
  return (
    <InheritingText style={styles.description}>
      <View style={styles.inLine}>
        <Icon
          name={state === 'failed' ? 'broken-image' : 'image'}
          size={16}
          label={image.alt ? undefined : t('markdown.image')}
        />
      </View>
      {image.alt && `\u00a0${image.alt}`}
    </InheritingText>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  // A view inside text stands on the baseline, which looks too high.
  inLine: { transform: [{ translateY: 3 }] },
  description: {
    ...fonts.regular,
    fontSize: typeScale.caption.fontSize,
    backgroundColor: colors.quietTint,
  },
}));
