export { problemText } from './problemText';
export { useAttempt } from './useAttempt';
export { useSetting } from './useSetting';
export { TrackerContext, useItem, useSnapshot, useTracker } from './useTracker';
export { useOnScreen } from './useOnScreen';
