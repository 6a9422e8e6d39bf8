import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { rankOf } from '../core/alerts';
import type { AlertEvent } from '../core/model/alertState';
import { present } from '../core/model/collections';
import { isComment, sourceOf, type ItemEvent } from '../core/model/event';
import type { CiSummary } from '../core/model/item';
import { t } from '.';
import { describeAction, describeEvent } from './describeEvent';
import { viewName } from './viewName';

type Ci = Pick<CiSummary, 'failing' | 'cancelled'>;

function listOf(words: string[]): string {
  const first = words.slice(0, -1).join(t('alerts.list.comma'));
  const last = words.at(-1) ?? '';
  return first ? t('alerts.list.and', { first, last }) : last;
}

function peopleIn(events: readonly ItemEvent[]): string {
  const logins = uniq(present(events.map(({ actor }) => actor)));
  const [first = '', second] = logins;
  if (!second) return first;
  return logins.length === 2
    ? t('alerts.people.two', { first, second })
    : t('alerts.people.many', { first, second, count: logins.length - 2 });
}

export const describeAlert = (event: AlertEvent, ci?: Ci): string =>
  event.type === 'view'
    ? t('alerts.entered', { name: viewName(event.view) })
    : describeEvent(event, { ci });

/** What one person did, less what goes without saying: the comment that holds a mention, or the opening that came with a request. */
function actionsOf(events: ItemEvent[]) {
  const told = events.filter(one => !isComment(one)).map(sourceOf);
  const worthSaying = events.filter((event, index) =>
    isComment(event)
      ? !told.includes(event.id)
      : index === 0 || (event.type !== 'newItem' && event.type !== 'ready'),
  );
  return listOf(uniq(present(worthSaying.map(describeAction))));
}

const isByPerson = (
  event: AlertEvent,
): event is ItemEvent & { actor: string } =>
  event.type !== 'view' && describeAction(event) !== undefined;

/** The most important first, and each person once: "gil mentioned you and assigned you; CI failed: build; 2 comments from ana and bo". */
export function describeAlerts(events: readonly AlertEvent[], ci?: Ci) {
  const ranked = sortBy(events, [rankOf]);
  // The prefix keeps a login of digits in its place among an object's keys.
  const byPerson = groupBy(ranked.filter(isByPerson), one => `@${one.actor}`);
  const byActions = groupBy(Object.values(byPerson), actionsOf);

  const deeds = Object.entries(byActions).map(([what, people]) => {
    const own = people.flat();
    const who = peopleIn(own);
    const text = own.every(isComment)
      ? t('alerts.comments', { count: own.length, who })
      : t('events.sentence', { who, what });
    return { text, rank: Math.min(...uniq(own.map(rankOf))) };
  });
  const others = ranked
    .filter(event => !isByPerson(event))
    .map(event => ({
      text: describeAlert(event, ci),
      rank: rankOf(event),
    }));
  return sortBy([...deeds, ...others], ['rank'])
    .map(({ text }) => text)
    .join(t('alerts.separator'));
}
