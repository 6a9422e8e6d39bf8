export * from './problemText';
export { useAttempt } from './useAttempt';
export { useCancel } from './useCancel';
export { useSetting } from './useSetting';
export { TrackerContext, useItem, useSnapshot, useTracker } from './useTracker';
export { useOnScreen } from './useOnScreen';
