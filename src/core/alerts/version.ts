import { largest } from '../model/collections';
import { referenceOf } from '../model/item';
import type { Settings } from '../model/settings';
import type { Alert, News } from './notifier';

/** A summary or digest names this many items, and counts the rest. */
export const NAMED_IN_ROLLUP = 5;

/** Comments can run to hundreds, so they are only counted. The time of the last edit stands for the excerpt. */
function gistOf({ item, events, concealed }: News) {
  const { failing, cancelled } = item.row.pull?.ci ?? {};
  return [
    referenceOf(item),
    concealed || item.row.title,
    item.turn !== null,
    events.length,
    events.at(-1)?.id,
    largest(events.map(one => (one.type === 'comment' && one.editedAt) || 0)),
    events.filter(({ type }) => type !== 'comment'),
    events.some(({ type }) => type === 'status') &&
      (concealed || [failing, cancelled]),
  ];
}

/** Changes whenever the notification's words or buttons would. It reads no stored text. */
export function versionOf(alert: Alert, { language }: Settings) {
  switch (alert.kind) {
    case 'item':
      return JSON.stringify([language, gistOf(alert)]);
    case 'summary':
    case 'digest':
      return JSON.stringify([
        language,
        alert.news.length,
        alert.earlier.length,
        alert.news.slice(0, NAMED_IN_ROLLUP).map(gistOf),
      ]);
    default:
      return language;
  }
}
