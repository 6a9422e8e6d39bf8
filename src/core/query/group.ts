import { memoize } from 'es-toolkit/function';
import type { Item, Section } from '../model/item';
import type { Grouping, Layout } from '../model/settings/views';
import { TURNS, type Wait } from '../model/turn';
import { familyOf } from './families';
import { compareText, nameKey, naturalKey } from './fold';
import { orderedSections } from './sections';

export interface ItemGroup {
  /** Empty for the items that have no label, milestone or reason. */
  name: string;
  items: readonly Item[];
}

export const WAITS: Wait['on'][] = [
  'reviewers',
  'ci',
  'queue',
  'author',
  'replies',
];

export const waitGroup = (on: Wait['on']) => `waiting-${on}`;

const REASON_GROUPS = [...TURNS, ...WAITS.map(waitGroup)];

const NAME_OF: Record<Exclude<Grouping, 'label'>, (item: Item) => string> = {
  section: item => item.section,
  reason: ({ turn, waiting }) => turn ?? (waiting ? waitGroup(waiting.on) : ''),
  repo: item => item.repo.fullName,
  author: item => item.row.author,
  milestone: item => item.row.milestone ?? '',
  none: () => '',
};

function groupOrder(
  { grouping, field, ascending }: Layout,
  sectionOrder: readonly Section[],
) {
  const fixed: readonly string[] =
    grouping === 'section' ? orderedSections(sectionOrder) : REASON_GROUPS;
  if (grouping === 'section' || grouping === 'reason')
    return (a: string, b: string) => fixed.indexOf(a) - fixed.indexOf(b);
  const sign = grouping === 'repo' && field === 'repo' && !ascending ? -1 : 1;
  const keyOf = memoize(naturalKey);
  return (a: string, b: string) => sign * compareText(keyOf(a), keyOf(b));
}

/** Splits sorted items into groups, none of them empty. Names that a filter takes as one are one group. */
export function groupItems(
  items: readonly Item[],
  layout: Layout,
  sectionOrder: readonly Section[],
): ItemGroup[] {
  const { grouping, family } = layout;
  const groups = new Map<string, { name: string; items: Item[] }>();
  const membersOf = memoize((name: string) => {
    const group = groups.get(nameKey(name)) ?? { name, items: [] };
    // The same spelling names the group whatever the sort.
    if (name < group.name) group.name = name;
    groups.set(nameKey(name), group);
    return group.items;
  });
  const isWanted = memoize(
    (name: string) => !family || familyOf(name) === family,
  );

  function addUnderLabels(item: Item) {
    const labels = item.labels.filter(({ name }) => isWanted(name));
    for (const { name } of labels.length > 0 ? labels : [{ name: '' }]) {
      const members = membersOf(name);
      if (members.at(-1) !== item) members.push(item);
    }
  }

  items.forEach(
    grouping === 'label'
      ? addUnderLabels
      : item => membersOf(NAME_OF[grouping](item)).push(item),
  );
  const compare = groupOrder(layout, sectionOrder);
  return [...groups.values()].sort(
    ({ name: a }, { name: b }) => Number(!a) - Number(!b) || compare(a, b),
  );
}
