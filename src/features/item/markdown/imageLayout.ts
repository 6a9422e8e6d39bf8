import { SMALL_IMAGE_HEIGHT, type ImageSpan } from '../../../core/text';
import type { LoadedImage } from '../../../platform/systemImage';
import type { ImageState } from './viewState';

/** What fits in a line of text on the narrowest phone. */
const INLINE_LIMIT = { width: 260, height: 20 };

/** The size that the author asked for, in the image's own proportions. */
export function fullSize(image: ImageSpan, loaded: LoadedImage) {
  const scale = image.width
    ? image.width / loaded.width
    : (image.height ?? loaded.height) / loaded.height;
  return { width: loaded.width * scale, height: loaded.height * scale };
}

export function inlineSize(image: ImageSpan, loaded: LoadedImage) {
  const { width, height } = fullSize(image, loaded);
  const scale = Math.min(
    1,
    INLINE_LIMIT.width / width,
    INLINE_LIMIT.height / height,
  );
  return { width: width * scale, height: height * scale };
}

export const isInline = (image: ImageSpan, state: ImageState) =>
  typeof state === 'object'
    ? fullSize(image, state).height <= SMALL_IMAGE_HEIGHT
    : image.small;
