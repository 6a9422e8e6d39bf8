import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { kindOf, type ProblemKind } from '../../core/model/problem';
import { network } from '../../platform/network';

/** Asking again changes nothing after a refusal. */
const PASSING: readonly ProblemKind[] = ['unreachable', 'serverError'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failures, error) =>
        failures < 1 && PASSING.includes(kindOf(error)),
    },
  },
});

focusManager.setEventListener(setFocused => {
  // A system prompt or the app switcher makes iOS 'inactive', which is still in front.
  const report = () => setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', report);
  report();
  return () => subscription.remove();
});

onlineManager.setEventListener(setOnline =>
  network.subscribe(({ online }) => setOnline(online)),
);
