import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

export const safeArea = ({ window }: Phone): NativeModule => ({
  constants: {
    initialWindowMetrics: {
      frame: { x: 0, y: 0, ...window },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  },
});
