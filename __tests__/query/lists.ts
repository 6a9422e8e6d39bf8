import { arrange, Finder } from '../../src/core/query';
import { makeItem } from '../support/makeItem';

export const NOW = new Date(2027, 0, 20, 12).getTime();
export const LAYOUT = { field: 'number', ascending: true, grouping: 'none' };

export const labelled = (...names) =>
  names.map(name => ({ name, color: 'ffffff', description: '' }));

export const titled = (...titles) =>
  titles.map(title => makeItem({ row: { title } }));

export const scopeOf = (items, hiddenSections = []) => ({
  items,
  hiddenSections,
  now: NOW,
});

/** What a screen would be given. */
export function list(items, query, options = {}) {
  const {
    finder = new Finder(),
    caret = null,
    hidden,
    commentsOff,
    collapsed = [],
    ...rest
  } = options;
  const layout = { ...LAYOUT, ...rest };
  const scope = { ...scopeOf(items, hidden), commentsOff };
  const found = finder.find(scope, query, layout, caret);
  const arranged = arrange(found.groups, layout, collapsed);
  return {
    ...found,
    ...arranged,
    titles: arranged.items().map(item => item.row.title),
    lines: arranged.entries.map(entry => entry.id ?? entry.item.row.title),
  };
}
