import type { PullFacts } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useOpenOnWeb } from '../../../shared/navigation';
import { Icon } from '../../../shared/ui';
import { Inset } from '../components/layout';
import { useOpenedItem } from '../openedItem';
import { Checks } from './Checks';
import { comparisonUrl } from './comparison';
import { Files } from './Files';
import { Line } from './Line';
import { LineGroup } from './LineGroup';
import { Reviewers } from './Reviewers';

const MERGE_FACTS = [
  { name: 'conflict', icon: 'warning', tone: 'warning' },
  { name: 'inMergeQueue', icon: 'low-priority', tone: 'warning' },
  { name: 'autoMerge', icon: 'bolt', tone: 'success' },
] as const;

/** What a pull request waits for. */
export function PullStatus({ pull }: { pull: PullFacts }) {
  const { t } = useTranslation();
  const openOnWeb = useOpenOnWeb();
  const { item, conversation, isOpening } = useOpenedItem();
  const extras = conversation?.extras;
  const isOpen = item.row.state === 'open';
  const facts = MERGE_FACTS.filter(({ name }) => isOpen && pull[name]);
  return (
    <Inset>
      {isOpen && pull.myReview?.outdated && (
        <LineGroup>
          <Line
            mark={<Icon name="commit" tone="accent" size={17} />}
            title={t('item.newCommits')}
            tap={{
              kind: 'web',
              run: () => openOnWeb(comparisonUrl(item, extras)),
            }}
          />
        </LineGroup>
      )}
      <Reviewers pull={pull} isOpen={isOpen} me={item.server.login} />
      <Checks item={item} checks={conversation?.checks} loading={isOpening} />
      {facts.length > 0 && (
        <LineGroup>
          {facts.map(({ name, icon, tone }) => (
            <Line
              key={name}
              mark={<Icon name={icon} tone={tone} size={17} />}
              title={t(`item.merging.${name}`, { base: pull.base })}
            />
          ))}
        </LineGroup>
      )}
      <Files pull={pull} extras={extras} />
    </Inset>
  );
}
