import { EVENTS, NAMED_IN_ROLLUP, type Alert, type News } from '../core/alerts';
import { sourceOf, type EventType, type ItemEvent } from '../core/model/event';
import { referenceOf, type ItemKey } from '../core/model/item';
import { t } from '../i18n';

/** A notification as plain text. */
export interface Words {
  title: string;
  subtitle?: string;
  body: string;
  /** The item that a tap opens. */
  opens?: ItemKey;
}

function people(changes: readonly ItemEvent[]) {
  const logins = [...new Set(changes.map(({ actor }) => actor ?? 'ghost'))];
  const [first = '', second = ''] = logins;
  if (logins.length === 1) return first;
  return logins.length === 2
    ? t('alerts.people.two', { first, second })
    : t('alerts.people.many', { first, second, count: logins.length - 2 });
}

function clause(event: EventType, changes: readonly ItemEvent[]) {
  if (event === 'status') {
    return t(
      `alerts.ci.${changes.at(-1)?.ci === 'success' ? 'passed' : 'failed'}`,
    );
  }
  const who = people(changes);
  return event === 'comment'
    ? t('alerts.comments', { count: changes.length, who })
    : t(`alerts.did.${event}`, { who });
}

/** Who did what: "2 comments from ana and bo, CI failed". */
function happenings(events: readonly ItemEvent[]) {
  const of = (event: EventType) =>
    events.filter(change => change.type === event);
  const mentions = new Set(of('mention').map(sourceOf));
  const allMention = of('comment').every(({ id }) => mentions.has(id));
  return EVENTS.filter(event =>
    event === 'comment' ? !allMention : of(event).length > 0,
  )
    .map(event => clause(event, of(event)))
    .join(t('alerts.separator'));
}

function itemWords({ item, events, concealed, excerpt }: News): Words {
  return {
    title: concealed ? t(`alerts.untitled.${item.row.kind}`) : item.row.title,
    subtitle: referenceOf(item),
    body: excerpt ? `${happenings(events)}\n${excerpt}` : happenings(events),
    opens: item.key,
  };
}

export function wordsFor(alert: Alert): Words {
  switch (alert.kind) {
    case 'item':
      return itemWords(alert);
    case 'summary':
    case 'digest': {
      const { kind, news } = alert;
      const lines: string[] = news
        .slice(0, NAMED_IN_ROLLUP)
        .map(({ item, events }) =>
          t('alerts.rollup.line', {
            ref: referenceOf(item),
            what: happenings(events),
          }),
        );
      const rest = news.length - lines.length;
      if (rest > 0) lines.push(t('alerts.rollup.rest', { count: rest }));
      return {
        title: t(`alerts.rollup.${kind}`, { count: news.length }),
        body: lines.join('\n'),
        opens: news.length === 1 ? news[0]?.item.key : undefined,
      };
    }
    case 'token':
      return {
        title: t('alerts.token.title'),
        body: t('alerts.token.body', { server: alert.server.label }),
      };
    case 'test':
      return { title: t('alerts.test.title'), body: t('alerts.test.body') };
  }
}
