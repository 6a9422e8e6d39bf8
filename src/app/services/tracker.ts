import { followAlerts } from '../../core/alerts';
import { followSummary } from '../../core/summary';
import type { Translate } from '../../core/summary/ports';
import { createTracker } from '../../core/tracker';
import { setLanguage, t } from '../../i18n';
import { surfaces } from '../../platform/surfaces';
import { letDraw } from '../../platform/drawing';
import { systemLanguage } from '../../platform/locale';
import { notifier } from '../../platform/notifier';
import { secrets } from '../../platform/secrets';
import { storage } from '../../platform/storage';

/** The one tracker, shared by the screens, the background task and a notification's buttons. */
export const tracker = createTracker({
  storage,
  secrets,
  now: () => Date.now(),
  letDraw,
});

// First, because the followers after it write words even when no screen is mounted.
tracker.follow(async () => {
  const { language } = tracker.snapshot().settings;
  setLanguage(language === 'system' ? systemLanguage() : language);
});
followAlerts(tracker, notifier);
// Naming `t` here would load the strings and their libraries before a background run's first request.
followSummary(tracker, surfaces, ((...args: Parameters<Translate>) =>
  t(...args)) as Translate);
