import { useCallback } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { RemoteImage } from '../../../platform/remoteImage';
import type { LoadedImage } from '../../../platform/systemImage';
import { useCurrentText } from './currentText';
import { updateViewState } from './viewState';

/** A loaded image, filling its parent. It can still fail: a signed address lasts five minutes, and an SVG can hold anything. */
export function Picture({ src, loaded }: { src: string; loaded: LoadedImage }) {
  const { key } = useCurrentText();
  const fail = useCallback(
    () => updateViewState(key, 'images', { [src]: 'failed' }),
    [key, src],
  );
  return (
    <ErrorBoundary fallback={null} onError={fail}>
      <RemoteImage image={loaded} onError={fail} />
    </ErrorBoundary>
  );
}
