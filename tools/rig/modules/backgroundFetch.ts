import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

const AVAILABLE = 2;

export function backgroundFetch(phone: Phone): NativeModule {
  async function start() {
    phone.backgroundFetchOn = true;
    return AVAILABLE;
  }
  return {
    methods: {
      configure: start,
      start,
      stop: async () => {
        phone.backgroundFetchOn = false;
      },
      status: async () => AVAILABLE,
      finish: () => {
        phone.fetchesFinished++;
      },
    },
  };
}
