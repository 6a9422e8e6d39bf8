import type { ItemLink } from '../../../core/model/conversation';
import type { Item, ItemState } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { stateFact, withEmoji } from '../../../shared/item';
import { useOpenItem, useOpenOnWeb } from '../../../shared/navigation';
import { useItem } from '../../../shared/tracker';
import { Icon } from '../../../shared/ui';
import { Inset } from '../components/layout';
import { Line } from './Line';

export function Links({ item, links }: { item: Item; links: ItemLink[] }) {
  return (
    links.length > 0 && (
      <Inset>
        {links.map(link => (
          <LinkLine key={link.key} link={link} item={item} />
        ))}
      </Inset>
    )
  );
}

/** A pull request closes its issue only by being merged. */
function wordingOf({ relation, target }: ItemLink, own: ItemState) {
  if (relation === 'closes') return own === 'closed' ? 'linked' : 'closes';
  if (own === 'open' && target?.state === 'open') return 'willBeClosedBy';
  return own === 'closed' && target?.state === 'merged' ? 'closedBy' : 'linked';
}

function LinkLine({ link, item }: { link: ItemLink; item: Item }) {
  const { t } = useTranslation();
  const synced = useItem(link.key);
  const openItem = useOpenItem();
  const openOnWeb = useOpenOnWeb();
  const { target } = link;
  const repoName = synced?.repo.fullName ?? link.repoName;
  const state = target && stateFact(target.state);
  return (
    <Line
      mark={<Icon name={state?.icon ?? 'link'} tone={state?.tone} size={17} />}
      title={t(`item.links.${wordingOf(link, item.row.state)}`, {
        ref: `${repoName === item.repo.fullName ? '' : repoName}#${link.number}`,
      })}
      note={target && `${state?.text} · ${withEmoji(target.title)}`}
      tap={
        synced
          ? { kind: 'app', run: () => openItem(link.key) }
          : { kind: 'web', run: () => openOnWeb(link.webUrl) }
      }
    />
  );
}
