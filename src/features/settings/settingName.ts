import { findKey } from 'es-toolkit/object';
import type { ParseKeys } from 'i18next';
import { EVENT_SETTINGS } from '../../core/alerts/events';
import type { SettingKey } from '../../core/model/settings';
import { t } from '../../i18n';

type EventSetting = (typeof EVENT_SETTINGS)[keyof typeof EVENT_SETTINGS];
type RowSwitch = Extract<SettingKey, `show${string}`>;

const LABELS = {
  language: 'settings.language.label',
  splitRatio: 'shell.divider',
  goToNext: 'keys.settings.goToNext',
  keyboardShortcuts: 'keys.title',
  syncIntervalMin: 'settings.sync.interval',
  backgroundSync: 'settings.sync.background',
  backgroundWifiOnly: 'settings.sync.wifiOnly',
  autoAddRepos: 'repositories.autoAdd',
  retentionDays: 'settings.sync.retention',
  syncInvolved: 'settings.sync.syncInvolved',
  syncComments: 'settings.sync.syncComments',
  syncStatuses: 'settings.sync.syncStatuses',
  syncLabels: 'settings.sync.syncLabels',
  syncReviews: 'settings.sync.syncReviews',
  syncLinks: 'settings.sync.syncLinks',
  alertNewItem: 'alerts.events.newItem',
  alertCiPassed: 'alerts.activity.ciPassed',
  alertOwnRepos: 'alerts.repos.own',
  alertBots: 'alerts.activity.bots',
  quietHours: 'alerts.quiet.use',
  quietWeek: 'alerts.quiet.title',
  quietAllowsUrgent: 'alerts.quiet.allowUrgent',
  badgeSource: 'alerts.badge.label',
  replyMarksRead: 'alerts.replyMarksRead.label',
  ignoredAuthors: 'alerts.ignored.title',
  ignoreBots: 'alerts.ignored.bots',
  privateServers: 'alerts.privacy.title',
  theme: 'display.theme.title',
  accent: 'display.accent.title',
  compactRows: 'display.compactRows',
  titleLines: 'display.titleLines',
  timeFormat: 'display.timeFormat.title',
  timeField: 'display.timeField.title',
  labelStyle: 'display.labels.title',
  pinnedLabels: 'display.labels.arrange',
  hiddenLabels: 'display.labels.arrange',
  swipeActions: 'display.swipes.title',
  longSwipe: 'display.swipes.long',
  dismissedNotes: 'data.damage.dismissedNotes',
  prList: 'data.damage.prList',
  issueList: 'data.damage.issueList',
  savedViews: 'settings.pages.SavedViews',
  sectionOrder: 'display.sections.title',
  hiddenSections: 'display.sections.title',
} as const satisfies Record<
  Exclude<SettingKey, EventSetting | RowSwitch> | 'alertNewItem',
  ParseKeys
>;

/** What the screens call a setting. */
export function settingName(key: string) {
  if (key in LABELS) return t(LABELS[key as keyof typeof LABELS]);
  const event = findKey(EVENT_SETTINGS, setting => setting === key);
  return event
    ? t(`alerts.events.${event}`)
    : t(`display.switches.${key as RowSwitch}`);
}
