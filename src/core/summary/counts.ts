import { SECTIONS, type Item } from '../model/item';
import type { ItemChanges } from './itemChanges';
import { hasNews } from './ranking';

/** Gives the sums that the summary shows, after each set of changes in turn. */
export function itemCounter() {
  const counts = {
    open: { pr: 0, issue: 0 },
    sections: new Map(
      SECTIONS.map(section => [section, { total: 0, unread: 0 }]),
    ),
    withNews: 0,
  };
  function add(item: Item, sign: 1 | -1) {
    const section = counts.sections.get(item.section)!;
    section.total += sign;
    section.unread += sign * item.badgeCount;
    if (item.row.state === 'open') counts.open[item.row.kind] += sign;
    if (hasNews(item)) counts.withNews += sign;
  }
  return ({ gone, come }: ItemChanges) => {
    gone.forEach(item => add(item, -1));
    come.forEach(item => add(item, 1));
    return counts;
  };
}
