import { useSnapshot } from '../../../shared/tracker';

/** False while only the first rows are loaded, when any sum would be too small. */
export const useCountsReady = () =>
  useSnapshot(({ phase }) => phase === 'ready');
