import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import {
  loadSystemImage,
  SystemImage,
  type LoadedImage,
  type RemoteImageProps,
} from './systemImage';

const MAX_SVG_LENGTH = 50_000;

/** Of the rest, some can name another host, and some (`use`, `pattern`, `mask`) can draw themselves without end. */
const SAFE_TAG =
  /^(?:svg|g|defs|path|rect|circle|ellipse|line|polyline|polygon|text|tspan|linearGradient|radialGradient|stop|clipPath)$/;

const withoutUnsafe = (node: XmlAST): XmlAST => ({
  ...node,
  children: node.children
    .filter(child => typeof child === 'string' || SAFE_TAG.test(child.tag))
    .map(child => (typeof child === 'string' ? child : withoutUnsafe(child))),
});

async function loadSvg(url: string): Promise<LoadedImage> {
  const reply = await fetch(url, { credentials: 'omit' });
  const isSvg = reply.ok && reply.headers.get('content-type')?.includes('svg');
  const xml = isSvg ? await reply.text() : '';
  const svg = xml && xml.length <= MAX_SVG_LENGTH && parse(xml, withoutUnsafe);
  if (!svg) throw new Error('Not an image that can be drawn');

  const box = String(svg.props.viewBox).split(/[\s,]+/);
  const width = Number(svg.props.width) || Number(box[2]);
  const height = Number(svg.props.height) || Number(box[3]);
  return { url, width, height, svg };
}

/** Sends no token. Most badges are SVG, which a phone's image view cannot read. */
export const loadImage = (url: string): Promise<LoadedImage> =>
  loadSystemImage(url).catch(() => loadSvg(url));

/** Fills its parent. */
export function RemoteImage({ image, onError }: RemoteImageProps) {
  const { width, height, svg } = image;
  return svg ? (
    <SvgAst
      ast={svg}
      override={{
        width: '100%',
        height: '100%',
        viewBox: svg.props.viewBox ?? `0 0 ${width} ${height}`,
      }}
    />
  ) : (
    <SystemImage image={image} onError={onError} />
  );
}
