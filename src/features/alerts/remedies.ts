import { compact } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import {
  EVENT_SETTINGS,
  isCiPassed,
  type HistoryEntry,
} from '../../core/alerts';
import type { ViewEvent } from '../../core/model/alertState';
import type { ItemEvent } from '../../core/model/event';
import type { SettingKey, Settings } from '../../core/model/settings';
import type { Tracker } from '../../core/tracker';
import { t } from '../../i18n';

/** A change that would have kept an event silent. */
export interface Remedy {
  label: string;
  /** Resolves to a function that undoes it. */
  apply(): Promise<() => Promise<unknown>>;
}

const changing = (
  tracker: Tracker,
  label: string,
  patch: Partial<Settings>,
): Remedy => ({
  label,
  async apply() {
    const keys = Object.keys(patch) as SettingKey[];
    const before = pick(tracker.snapshot().settings, keys);
    await tracker.updateSettings(patch);
    return () => tracker.updateSettings(before);
  },
});

function forView(tracker: Tracker, { view }: ViewEvent) {
  const views = tracker.snapshot().settings.savedViews;
  const savedViews = views.map(one =>
    one.id === view.id ? { ...one, alerts: false } : one,
  );
  return [
    views.some(({ id, alerts }) => id === view.id && alerts) &&
      changing(tracker, t('alerts.fewer.view'), { savedViews }),
  ];
}

function forEvent(tracker: Tracker, entry: HistoryEntry, event: ItemEvent) {
  const { settings, repositories, servers } = tracker.snapshot();
  const key = EVENT_SETTINGS[event.type];
  const name = t(
    `alerts.events.${event.type === 'moved' ? 'newItem' : event.type}`,
  );
  const chosen = settings[key];
  const repo = repositories.find(
    ({ serverId, fullName }) =>
      entry.key.startsWith(`${serverId}/`) &&
      entry.ref.startsWith(`${fullName}#`),
  );
  const server = servers.find(({ id }) => entry.key.startsWith(`${id}/`));
  const { team } = event;
  return [
    team &&
      server?.teamsOff.includes(team) === false && {
        label: t('alerts.fewer.team', { team }),
        async apply() {
          await tracker.servers.setTeamOn(server.id, team, false);
          return () => tracker.servers.setTeamOn(server.id, team, true);
        },
      },
    entry.reach === 'repo' &&
      repo?.alerts === 'everything' && {
        label: t('alerts.fewer.repo', { name: repo.fullName }),
        async apply() {
          await tracker.repos.setAlerts([repo], undefined);
          return () => tracker.repos.setAlerts([repo], 'everything');
        },
      },
    entry.reach === 'ownRepos' &&
      settings.alertOwnRepos &&
      changing(
        tracker,
        t('alerts.fewer.off', { name: t('alerts.repos.own') }),
        { alertOwnRepos: false },
      ),
    entry.reach &&
      chosen === 'all' &&
      changing(tracker, t('alerts.fewer.involved', { name }), {
        [key]: 'involved',
      }),
    event.bot &&
      settings.alertBots &&
      changing(tracker, t('alerts.fewer.bots'), { alertBots: false }),
    isCiPassed(event) &&
      settings.alertCiPassed &&
      changing(tracker, t('alerts.fewer.ciPassed'), { alertCiPassed: false }),
    chosen &&
      chosen !== 'off' &&
      changing(tracker, t('alerts.fewer.off', { name }), {
        [key]: chosen === true ? false : 'off',
      }),
  ];
}

/** The choices that let an entry through and still would, the one that decided it first. */
export function remediesFor(tracker: Tracker, entry: HistoryEntry): Remedy[] {
  const { event, key } = entry;
  return compact([
    ...(event.type === 'view'
      ? forView(tracker, event)
      : forEvent(tracker, entry, event)),
    tracker.item(key)?.muted === false && {
      label: t('alerts.fewer.mute'),
      apply: () => tracker.items.setMuted([key], true),
    },
  ]);
}
