import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

const ANDROID_SHORTCUTS = 15;

/** The app's own module, for the widget, the watch and system search. */
export const summary = (phone: Phone): NativeModule => ({
  methods: {
    readSummary: async () => phone.summary,
    writeSummary: async (json: string) => {
      phone.summary = json;
    },
    async writeSyncedAt() {},
    searchLimit: () => (phone.platform === 'ios' ? 0 : ANDROID_SHORTCUTS),
    async updateSearch() {},
    async clearSearch() {},
    pinnedLinks: async () => [],
    async updatePinned() {},
  },
});
