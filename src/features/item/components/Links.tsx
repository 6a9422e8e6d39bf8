import type { Item } from '../../../core/model/item';
import type { ItemLink } from '../../../core/model/conversation';
import { useTranslation } from '../../../i18n';
import { withEmoji } from '../../../shared/item';
import { useOpenItem, useOpenOnWeb } from '../../../shared/navigation';
import { useItem } from '../../../shared/tracker';
import { Icon } from '../../../shared/ui';
import { Block, Rows } from './Block';
import { Line } from './Line';

export function Links({ item, links }: { item: Item; links: ItemLink[] }) {
  const { t } = useTranslation();
  return (
    links.length > 0 && (
      <Block title={t('item.links.title')}>
        <Rows>
          {links.map(link => (
            <LinkLine key={link.key} link={link} home={item.repo.fullName} />
          ))}
        </Rows>
      </Block>
    )
  );
}

function LinkLine({ link, home }: { link: ItemLink; home: string }) {
  const { t } = useTranslation();
  const target = useItem(link.key);
  const openItem = useOpenItem();
  const openOnWeb = useOpenOnWeb();
  const repoName = target?.repo.fullName ?? link.repoName;
  return (
    <Line
      mark={
        <Icon
          name={link.relation === 'closes' ? 'adjust' : 'merge'}
          size={18}
        />
      }
      title={t(`item.links.${link.relation}`, {
        ref: `${repoName === home ? '' : repoName}#${link.number}`,
      })}
      note={target && withEmoji(target.row.title)}
      link={{
        inApp: !!target,
        follow: () => (target ? openItem(target.key) : openOnWeb(link.webUrl)),
      }}
    />
  );
}
