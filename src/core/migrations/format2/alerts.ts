import { appendHistory, type HistoryEntry } from '../../alerts/historyPages';
import type { EventType, ItemEvent } from '../../model/event';
import type { Settings } from '../../model/settings';
import { convertSettings, emptyDraft, type MigrationPart } from '../part';

type OldHistoryEntry = Omit<HistoryEntry, 'event' | 'ci'> &
  Pick<ItemEvent, 'actor' | 'ci'> & { event: EventType };

const toEntry = ({
  event,
  actor,
  ci,
  ...entry
}: OldHistoryEntry): HistoryEntry => ({
  ...entry,
  event: { id: '', type: event, at: entry.at, actor, ci },
  // Format 1 never noted that the digest had come.
  outcome: entry.outcome === 'quietHours' ? 'digest' : entry.outcome,
});

/** The history was one value, newest first. */
export const alertHistory =
  (serverId: string): MigrationPart =>
  async data => {
    const key = `s/${serverId}/cache/alert-history`;
    const [old] = await data.read<OldHistoryEntry[]>([key]);
    if (!old) return;
    appendHistory(emptyDraft(data), serverId, old.map(toEntry).reverse());
    data.remove(key);
  };

export const alertDeliveries: MigrationPart = async data => {
  const [old] = await data.read(['alert-postings']);
  if (!old) return;
  data.set('alert-deliveries', old);
  data.remove('alert-postings');
};

/** All day was midnight to midnight, which cut short that day's night. It gets back the night that the week has. */
export const quietDays = convertSettings((old: Partial<Settings>) => {
  if (!old.quietWeek) return old;
  const night = old.quietWeek.find(span => span && span.to < span.from);
  const quietWeek = old.quietWeek.map(span =>
    span?.from === 0 && span.to === 0
      ? { ...span, ...night, allDay: true }
      : span,
  );
  return { ...old, quietWeek };
});
