import { uniq } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { sameJson } from '../model/collections';
import type { Settings } from '../model/settings';
import { LONGEST_QUERY } from '../model/settings/views';
import { replaceLabel } from './edit/labelTerms';

/** The settings that change when `names` take the place of a label in pins, hides, views and typed filters. */
export function withLabelReplaced(
  settings: Settings,
  name: string,
  names: string[],
): Partial<Settings> {
  const { pinnedLabels, hiddenLabels } = settings;
  const old = name.toLowerCase();
  // A name that the user has already pinned or hidden stays as they chose.
  const chosen = [...pinnedLabels, ...hiddenLabels].filter(key => key !== old);
  const heirs = names
    .map(each => each.toLowerCase())
    .filter(key => !chosen.includes(key));
  const inKeys = (keys: readonly string[]) =>
    uniq(keys.flatMap(key => (key === old ? heirs : key)));

  function inQuery<Holder extends { query: string }>(holder: Holder) {
    const query = replaceLabel(holder.query, name, names);
    return query.length > LONGEST_QUERY ? holder : { ...holder, query };
  }

  const next = {
    pinnedLabels: inKeys(pinnedLabels),
    hiddenLabels: inKeys(hiddenLabels),
    savedViews: settings.savedViews.map(inQuery),
    prList: inQuery(settings.prList),
    issueList: inQuery(settings.issueList),
  };
  return omitBy(next, (value, key) => sameJson(value, settings[key]));
}
