import { SECTIONS } from '../../src/core/model/item';

// A list worked out the slow and plain way, with none of the code under test.

const plain = text =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const natural = text =>
  plain(text)
    .trim()
    .replace(/\d+/g, digits => String(Number(digits)).padStart(12, '0'));
const compare = (a, b) => Number(a > b) - Number(a < b);
const titleHas = text => item => plain(item.row.title).includes(text);
const labelsOf = item => [
  ...new Set(item.labels.map(({ name }) => plain(name))),
];

export const TERMS = {
  a: titleHas('a'),
  ab: titleHas('ab'),
  aba: titleHas('aba'),
  x: titleHas('x'),
  X: titleHas('x'),
  1: titleHas('1'),
  '"a b"': titleHas('a b'),
  '-a': item => !titleHas('a')(item),
  'x OR no:label': item => titleHas('x')(item) || item.labels.length === 0,
  '-(a is:unread)': item => !(titleHas('a')(item) && item.unreadCount > 0),
  'NOT ab': item => !titleHas('ab')(item),
  'label:bug': item => labelsOf(item).includes('bug'),
  '-label:constructor,__proto__': item =>
    !labelsOf(item).some(name => ['constructor', '__proto__'].includes(name)),
  'is:unread': item => item.unreadCount > 0,
  'repo:b repo:r2': item => ['a/b', 'a/r2'].includes(item.repo.fullName),
  'comments:>0': item => item.row.commentCount > 0,
  'no:label': item => item.labels.length === 0,
  '-status:failure': item => item.ci !== 'failure',
  'state:open,merged': item => item.row.state !== 'closed',
};

export const SORT_KEYS = {
  updated: item => item.row.updatedAt,
  created: item => item.row.createdAt,
  title: item => natural(item.row.title),
  unread: item => item.unreadCount,
  comments: item => item.row.commentCount,
  number: item => item.row.number,
  repo: item => natural(item.repo.fullName),
  ci: item => [null, 'success', 'pending', 'failure'].indexOf(item.ci),
};

export const GROUPS_OF = {
  section: item => [item.section],
  repo: item => [item.repo.fullName],
  label: item => (item.labels.length ? labelsOf(item) : ['']),
};

const unreadIn = items =>
  items.reduce((sum, item) => sum + (item.muted ? 0 : item.unreadCount), 0);

export function matching({ items, hiddenSections }, terms) {
  const named = terms.includes('state:open,merged') ? 'merged' : null;
  return items.filter(
    item =>
      (item.section === named || !hiddenSections.includes(item.section)) &&
      terms.every(term => TERMS[term](item)),
  );
}

/** Each item's key, under a line for its group. */
export function linesOf(items, { field, ascending, grouping }) {
  const keys = new Map(items.map(item => [item, SORT_KEYS[field](item)]));
  const sorted = items.toSorted(
    (a, b) =>
      compare(keys.get(a), keys.get(b)) * (ascending ? 1 : -1) ||
      b.row.createdAt - a.row.createdAt ||
      b.row.number - a.row.number ||
      compare(a.key, b.key),
  );
  if (grouping === 'none') {
    return sorted.map(({ key }) => key);
  }
  const groupsOf = GROUPS_OF[grouping];
  const names = [...new Set(sorted.flatMap(groupsOf))].sort((a, b) =>
    grouping === 'section'
      ? SECTIONS.indexOf(a) - SECTIONS.indexOf(b)
      : compare(!a, !b) || compare(natural(a), natural(b)),
  );
  if (grouping === 'repo' && field === 'repo' && !ascending) {
    names.reverse();
  }
  return names.flatMap(name => {
    const members = sorted.filter(item => groupsOf(item).includes(name));
    return [
      `${grouping}:${name} ${members.length} ${unreadIn(members)}`,
      ...members.map(({ key }) => key),
    ];
  });
}
