import { Image, StyleSheet } from 'react-native';
import type { JsxAST } from 'react-native-svg';

export interface LoadedImage {
  url: string;
  width: number;
  height: number;
  /** Set where the system's image view cannot draw it. */
  svg?: JsxAST;
}

export interface RemoteImageProps {
  image: LoadedImage;
  onError(): void;
}

/** Fetches an image into the system's cache, and measures it. */
export const loadSystemImage = (url: string) =>
  new Promise<LoadedImage>((resolve, reject) =>
    Image.getSize(
      url,
      (width, height) => resolve({ url, width, height }),
      reject,
    ),
  );

export function SystemImage({ image, onError }: RemoteImageProps) {
  return (
    <Image
      source={{ uri: image.url }}
      resizeMode="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
