import type { PullFacts } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { Icon } from '../../../shared/ui';
import { reviewerName } from '../reviewerName';
import { verdictLooks } from '../verdicts';
import { Line } from './Line';
import { LineGroup } from './LineGroup';

interface Props {
  pull: PullFacts;
  isOpen: boolean;
  /** The user's login. */
  me: string;
}

/** Each reviewer's standing verdict, and who has yet to give one. */
export function Reviewers({ pull, isOpen, me }: Props) {
  const { t } = useTranslation();
  const { verdicts = [] } = pull;
  const { requested = [], unnamedTeams = 0 } = isOpen ? pull : {};
  const awaited = [
    ...requested.filter(name => !verdicts.some(({ login }) => login === name)),
    ...(unnamedTeams > 0
      ? [t('item.counts.teams', { count: unnamedTeams })]
      : []),
  ];
  return (
    verdicts.length + awaited.length > 0 && (
      <LineGroup>
        {verdicts.map(({ login, state }) => (
          <Line
            key={login}
            mark={
              <Icon
                name={verdictLooks[state].icon}
                tone={verdictLooks[state].tone}
                size={17}
              />
            }
            title={t(`item.reviewer.${state}`, { author: login })}
            note={
              requested.includes(login)
                ? t('item.reviewer.askedAgain')
                : undefined
            }
          />
        ))}
        {awaited.map(name => (
          <Line
            key={name}
            mark={<Icon name="hourglass-empty" size={17} />}
            title={
              name === me
                ? t('item.reviewer.youAwaited')
                : t('item.reviewer.awaited', { name: reviewerName(name) })
            }
          />
        ))}
      </LineGroup>
    )
  );
}
