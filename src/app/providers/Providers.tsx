import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Tracker } from '../../core/tracker';
import { queryClient } from '../../shared/sync';
import { TrackerContext } from '../../shared/tracker';
import { CrashBoundary, ToastProvider } from '../../shared/ui';
import { Appearance } from './Appearance';

interface Props {
  tracker: Tracker;
  children: ReactNode;
}

export function Providers({ tracker, children }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <TrackerContext value={tracker}>
          <QueryClientProvider client={queryClient}>
            <Appearance>
              <ToastProvider>
                <CrashBoundary>{children}</CrashBoundary>
              </ToastProvider>
            </Appearance>
          </QueryClientProvider>
        </TrackerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
