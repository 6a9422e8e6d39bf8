import {
  NAMED_IN_ROLLUP,
  type Alert,
  type News,
  type Rollup,
} from '../core/alerts';
import { referenceOf, type ItemKey } from '../core/model/item';
import { serverName } from '../core/model/server';
import { withEmoji } from '../core/text';
import { t } from '../i18n';
import { describeAlerts } from '../i18n/describeAlerts';

/** A notification as plain text. */
export interface Words {
  title: string;
  subtitle?: string;
  body: string;
  /** The item, or the list, that a tap opens. */
  opens?: ItemKey | Rollup;
}

const whatHappened = ({ item, events, concealed }: News) =>
  describeAlerts(events, concealed ? undefined : item.row.pull?.ci);

function itemWords(news: News): Words {
  const { item, concealed, excerpt } = news;
  return {
    title: concealed
      ? t(`alerts.untitled.${item.row.kind}`)
      : withEmoji(item.row.title),
    subtitle: referenceOf(item),
    body: excerpt ? `${whatHappened(news)}\n${excerpt}` : whatHappened(news),
    opens: item.key,
  };
}

function rollupWords({
  kind,
  news,
  earlier,
}: Extract<Alert, { kind: Rollup }>): Words {
  const lines: string[] = news.slice(0, NAMED_IN_ROLLUP).map(one =>
    t('alerts.rollup.line', {
      ref: referenceOf(one.item),
      what: whatHappened(one),
    }),
  );
  const rest = news.length - lines.length;
  if (rest > 0) lines.push(t('alerts.rollup.rest', { count: rest }));
  if (earlier.length > 0)
    lines.push(t('alerts.rollup.earlier', { count: earlier.length }));
  return {
    title: t(`alerts.rollup.${kind}`, { count: news.length }),
    body: lines.join('\n'),
    opens: news.length + earlier.length === 1 ? news[0]?.item.key : kind,
  };
}

export function wordsFor(alert: Alert): Words {
  switch (alert.kind) {
    case 'item':
      return itemWords(alert);
    case 'summary':
    case 'digest':
      return rollupWords(alert);
    case 'token':
      return {
        title: t('alerts.token.title'),
        body: t('alerts.token.body', { server: serverName(alert.server) }),
      };
    case 'test':
      return { title: t('alerts.test.title'), body: t('alerts.test.body') };
  }
}
