import { minBy } from 'es-toolkit/array';
import { sourceOf } from '../model/event';
import type { Store } from '../store/store';
import { readTexts } from '../store/texts';
import { excerptOf } from '../text';
import { rankOf } from './events';
import type { Alert } from './notifier';

/** Quotes the stored text as it is now, so that words which were edited out leave the notification too. */
export async function withExcerpt(store: Store, alert: Alert): Promise<Alert> {
  if (alert.kind !== 'item' || alert.concealed) return alert;
  const { server, row } = alert.item;
  const [texts] = await readTexts(store, server.id, [row]);
  const bodies = new Map(texts?.comments.map(({ id, body }) => [id, body]));
  bodies.set(row.id, texts?.description.body ?? '');
  const quotes = alert.events.flatMap(event => {
    const body = event.type !== 'view' && bodies.get(sourceOf(event));
    return body ? { body, rank: rankOf(event) } : [];
  });
  const quote = minBy(quotes.reverse(), ({ rank }) => rank);
  return { ...alert, excerpt: quote && excerptOf(quote.body) };
}
