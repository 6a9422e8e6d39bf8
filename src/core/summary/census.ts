import { SECTIONS, type Item } from '../model/item';
import type { ItemChanges } from './itemChanges';
import { hasNews } from './ranking';

/** The sums that the summary shows, kept up as items come and go. */
export class Census {
  readonly open = { pr: 0, issue: 0 };
  readonly sections = new Map(
    SECTIONS.map(section => [section, { total: 0, unread: 0 }]),
  );
  withNews = 0;

  update({ gone, come }: ItemChanges) {
    gone.forEach(item => this.add(item, -1));
    come.forEach(item => this.add(item, 1));
  }

  private add(item: Item, sign: 1 | -1) {
    const section = this.sections.get(item.section)!;
    section.total += sign;
    if (item.row.state === 'open') this.open[item.row.kind] += sign;
    section.unread += sign * item.badgeCount;
    if (hasNews(item)) this.withNews += sign;
  }
}
