import { unlessEmpty } from '../../model/collections';
import { eventId, type ItemEvent } from '../../model/event';
import type { OldChange, OldNotice } from './format1';

export const STAGES = [
  'pending',
  'held',
  'due',
  'posting',
  'shown',
  'summary',
  'digest',
] as const;

export const changesIn = (notice: OldNotice | undefined) =>
  notice ? STAGES.flatMap(stage => notice[stage] ?? []) : [];

/** A change as the event that a sync now makes of it. */
export function toEvent(change: OldChange): ItemEvent {
  const { event: type, at, actor, bot, ci } = change;
  const ids: Partial<Record<typeof type, string>> = {
    mention: eventId(change.id, 'mention'),
    approval: eventId(change.id, 'verdict'),
    changesRequested: eventId(change.id, 'verdict'),
    merge: eventId(type, at),
    close: eventId(type, at),
    status: eventId(change.id.slice(0, 7), ci),
  };
  const id = ids[type] ?? change.id;
  return { id, type, at, actor: actor ?? undefined, bot, ci };
}

/** A notice's stages, each with those of the events that it told of. */
export const toStages = (notice: OldNotice, events: ItemEvent[]) =>
  Object.fromEntries(
    STAGES.map(stage => {
      const ids = notice[stage]?.map(change => toEvent(change).id);
      return [stage, unlessEmpty(events.filter(({ id }) => ids?.includes(id)))];
    }),
  );
