import { StyleSheet, View } from 'react-native';
import type { ImageSpan } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { radius } from '../../../shared/theme';
import { Icon, Spinner, Touchable } from '../../../shared/ui';
import { useFollowLink } from '../hooks/useFollowLink';
import { fullSize } from './imageLayout';
import { MediaRow } from './MediaRow';
import { Picture } from './Picture';
import { useImageLoader, useImageStates } from './useImages';

/** A narrower image is fitted into this shape, so that it cannot push the conversation out of reach. */
const MIN_ASPECT_RATIO = 1 / 5;

export function LargeImage({ image }: { image: ImageSpan }) {
  const { t } = useTranslation();
  const follow = useFollowLink();
  const state = useImageStates()[image.src];
  const { hosts, load } = useImageLoader();
  const title = image.alt || t('markdown.image');
  const open = () => follow(image.href ?? image.src);

  if (typeof state === 'object') {
    const { width, height } = fullSize(image, state);
    const aspectRatio = Math.max(width / height, MIN_ASPECT_RATIO);
    return (
      <Touchable
        role="link"
        aria-label={title}
        feedback="shrink"
        onPress={open}
        style={{ maxWidth: width }}
      >
        <View style={[styles.frame, { aspectRatio }]}>
          <Picture src={image.src} loaded={state} />
        </View>
      </Touchable>
    );
  }
  if (state === 'failed') {
    return (
      <MediaRow
        role="link"
        icon={<Icon name="open-in-new" />}
        title={title}
        note={t('markdown.imageFailed')}
        onPress={open}
      />
    );
  }
  return (
    <MediaRow
      role="button"
      icon={state ? <Spinner /> : <Icon name="image" />}
      title={title}
      note={state ? image.host : t('markdown.loadImage', { hosts })}
      onPress={load}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.sm },
});
