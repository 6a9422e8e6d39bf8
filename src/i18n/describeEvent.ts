import type { EventType, ItemEvent } from '../core/model/event';
import type { CiSummary } from '../core/model/item';
import { t } from '.';
import { events } from './en/events';

type Described = Pick<ItemEvent, 'type' | 'actor' | 'bot' | 'team' | 'ci'>;

interface Context {
  /** The item's CI, which names the failing check. */
  ci?: Pick<CiSummary, 'failing' | 'cancelled'>;
  /** The user's login, so that their own actions read "You". */
  login?: string;
}

const isAction = (
  type: EventType,
): type is EventType & keyof typeof events.did => type in events.did;

const teamOf = ({ team }: Described) =>
  (team && { team, context: 'team' }) as { team?: string };

/** What follows the actor's name: "asked you to review". Undefined if the event names nobody. */
export const describeAction = (event: Described) =>
  event.actor && isAction(event.type)
    ? t(`events.did.${event.type}`, teamOf(event))
    : undefined;

function describeCi(passed: boolean, ci: Context['ci']) {
  if (passed) return t('events.ci.passed');
  const result = t(`events.ci.${ci?.cancelled ? 'cancelled' : 'failed'}`);
  return ci?.failing
    ? t('events.ci.named', { result, check: ci.failing })
    : result;
}

/** One event in words: "ana asked @acme/core to review", "CI failed: build". */
export function describeEvent(
  event: Described,
  { ci, login }: Context = {},
): string {
  const { type, actor, bot } = event;
  if (type === 'status') return describeCi(event.ci === 'success', ci);
  const what = describeAction(event);
  if (!what || !actor) return t(`events.happened.${type}`, teamOf(event));
  if (actor !== login || bot) return t('events.sentence', { who: actor, what });
  return type === 'assignment'
    ? t('events.selfAssigned')
    : t('events.own', { what });
}
