import { withDefaults } from '../../src/core/model/settings';
import * as q from '../../src/core/query';
import { makeItem } from '../support/makeItem';

export const NOW = new Date(2027, 0, 20, 12).getTime();
export const LAYOUT = { field: 'number', ascending: true, grouping: 'none' };

export const labelled = (...names) =>
  names.map(name => ({ name, color: 'ffffff', description: '' }));

export const titled = (...titles) =>
  titles.map(title => makeItem({ row: { title } }));

/** What a screen would be given. */
export function list(items, query, options = {}) {
  const {
    caret = null,
    hidden = [],
    sectionOrder = [],
    commentsOff,
    collapsed = [],
    search = new q.TextSearch([]),
    sort = q.createSorter(),
    ...rest
  } = options;
  const state = {
    ...withDefaults({}).prList,
    query,
    layout: { ...LAYOUT, ...rest },
  };
  const layout = q.layoutOf(state, q.ALL_VIEW);
  const context = { items, now: NOW, commentsOff };
  const completion =
    caret !== null && q.complete(query, caret, key => q.tally(items, key));
  const applied = completion
    ? q.whileTyping(query, completion, items, context)
    : query;
  const filter = q.filterOf(q.parse(applied), context);
  const { matches, undecided } = q.filterItems(
    sort(items, layout),
    filter,
    search,
  );
  const shown = q.withoutHidden(matches, hidden, filter.terms);
  const groups = q.groupItems(shown, layout, sectionOrder);
  const { entries, headerIndices } = q.toEntries(groups, layout, collapsed);
  const listed = [...new Set(groups.flatMap(group => group.items))];
  return {
    ...completion,
    entries,
    headerIndices,
    undecided,
    faults: filter.faults,
    filtered: filter.narrows,
    count: shown.length,
    items: () => listed,
    titles: listed.map(item => item.row.title),
    lines: entries.map(entry => entry.id ?? entry.item.row.title),
  };
}
