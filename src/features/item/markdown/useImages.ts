import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { signedUploads, uploadId } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { loadImage } from '../../../platform/remoteImage';
import { useCurrentText, type CommentDetails } from './currentText';
import { updateViewState, useViewState, type ImageState } from './viewState';

const MAX_IMAGES_PER_TAP = 100;
const MAX_HOSTS_NAMED = 2;

function loadAll(
  key: string,
  sources: string[],
  signImages: CommentDetails['signImages'],
) {
  // If signing fails, the address as written is tried: it works in a public repository.
  const signed = once(async () =>
    signedUploads((await signImages?.().catch(() => '')) ?? ''),
  );

  async function load(src: string): Promise<ImageState> {
    const id = uploadId(src);
    const url = (id && (await signed()).get(id)) || src;
    const image = await loadImage(url).catch(() => null);
    return image && image.width > 0 && image.height > 0 ? image : 'failed';
  }

  updateViewState(
    key,
    'images',
    Object.fromEntries(sources.map(src => [src, 'loading'])),
  );
  sources.forEach(async src =>
    updateViewState(key, 'images', { [src]: await load(src) }),
  );
}

export const useImageStates = () =>
  useViewState(useCurrentText().key, state => state.images);

/** Loading an image tells its host who reads what, so nothing is fetched until `load`, which takes all of the text's. */
export function useImageLoader() {
  const { t } = useTranslation();
  const { key, images, signImages } = useCurrentText();
  const states = useImageStates();
  const untried = images.filter(({ src }) => !states[src]);
  const failed = images.filter(({ src }) => states[src] === 'failed');
  const waiting = [...untried, ...failed].slice(0, MAX_IMAGES_PER_TAP);
  const sources = waiting.map(image => image.src);

  const allHosts = uniq(waiting.map(image => image.host));
  const hosts = allHosts.slice(0, MAX_HOSTS_NAMED).join(', ');
  const count = allHosts.length - MAX_HOSTS_NAMED;
  return {
    waiting,
    anyFailed: failed.length > 0,
    /** Whom `load` would contact, in words. */
    hosts: count > 0 ? t('markdown.moreHosts', { hosts, count }) : hosts,
    load: () => loadAll(key, sources, signImages),
  };
}
