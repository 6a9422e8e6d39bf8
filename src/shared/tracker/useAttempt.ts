import { useCallback } from 'react';
import { kindOf } from '../../core/model/problem';
import { useToast } from '../ui';
import { problemText } from './problemText';

/** Gives a function that waits for an action and shows why it failed. It resolves to undefined then. */
export function useAttempt() {
  const toast = useToast();
  return useCallback(
    <T>(action: Promise<T>) =>
      action.catch((error: unknown): undefined => {
        toast({ message: problemText(kindOf(error)), tone: 'danger' });
      }),
    [toast],
  );
}
