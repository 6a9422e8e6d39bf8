import type { Background } from './background';

/** A browser runs nothing once the tab is closed. While the tab is hidden, a timer stands for the system. */
export const background: Background = {
  needsScheduleAtLaunch: false,

  register(task) {
    let scheduled: number | null = null;
    let timer: number | undefined;
    const run = () => document.hidden && task(new AbortController().signal);
    return async minutes => {
      if (minutes === scheduled) return;
      scheduled = minutes;
      window.clearInterval(timer);
      if (minutes !== null) timer = window.setInterval(run, minutes * 60_000);
    };
  },

  status: async () => 'tabOnly',
};
