// A browser draws SVG like any other image.
export {
  loadSystemImage as loadImage,
  SystemImage as RemoteImage,
} from './systemImage';
