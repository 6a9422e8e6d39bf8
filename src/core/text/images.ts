import type { URL } from 'whatwg-url-minimum';
import { attribute, descendants, parseHtml, type HtmlElement } from './html';
import { withinLimits } from './limits';
import type { ImageSpan } from './tree';

/** An image up to this high is a badge or an icon, and stays in its line. */
export const SMALL_IMAGE_HEIGHT = 40;

const UPLOAD =
  /(?:\/(?:assets|files)\/(?:\d+\/)?|user-images\.githubusercontent\.com\/\d+\/\d+-)([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.\w+)?(?:$|[?#])/;
const BADGE = /badge|shields\.io|icon|emoji|\b\d\dpx\b|\.svg(?:$|[?#])/i;

/** The UUID of a file that was uploaded to GitHub. */
export const uploadId = (url: string) => UPLOAD.exec(url)?.[1];

export const isVideoFile = (url: string) =>
  /\.(?:mp4|mov|webm)(?:$|[?#])/i.test(url);

function pixels(element: HtmlElement, name: string) {
  const [, digits] =
    /^(\d{1,5})(?:\.\d+)?(?:px)?$/.exec(attribute(element, name) ?? '') ?? [];
  return Number(digits) || undefined;
}

export function toImage(
  element: HtmlElement,
  { href: src, host }: URL,
  href: string | undefined,
): ImageSpan {
  const width = pixels(element, 'width');
  const height = pixels(element, 'height');
  const isSizedSmall = (height ?? width ?? Infinity) <= SMALL_IMAGE_HEIGHT;
  const linksElsewhere = !!href && href !== src;
  const seemsBadge =
    !height && !uploadId(src) && (linksElsewhere || BADGE.test(src));
  const alt = attribute(element, 'alt')?.trim() ?? '';
  const small = isSizedSmall || seemsBadge;
  return { type: 'image', src, host, alt, href, width, height, small };
}

/** The address of each upload in a comment's `bodyHTML`, by UUID. Those of a private repository are signed. */
export function signedUploads(bodyHtml: string) {
  const addresses = new Map<string, string>();
  const nodes = withinLimits(() => parseHtml(bodyHtml)) ?? [];
  for (const node of descendants(nodes)) {
    const src = (node.nodeName === 'img' && attribute(node, 'src')) || '';
    const id = uploadId(src);
    if (id && src.startsWith('https://')) addresses.set(id, src);
  }
  return addresses;
}
