import type { Comment } from '../../../core/model/conversation';
import { useTranslation } from '../../../i18n';
import { Icon } from '../../../shared/ui';
import { standingVerdicts, verdictLooks } from '../verdicts';
import { Block, Rows } from './Block';
import { Line } from './Line';

export function Reviews({ comments }: { comments: Comment[] }) {
  const { t } = useTranslation();
  const verdicts = standingVerdicts(comments);
  return (
    verdicts.length > 0 && (
      <Block title={t('item.reviews')}>
        <Rows>
          {verdicts.map(([author, verdict]) => (
            <Line
              key={author}
              mark={
                <Icon
                  name={verdictLooks[verdict].icon}
                  tone={verdictLooks[verdict].tone}
                  size={18}
                />
              }
              title={t(`item.reviewer.${verdict}`, { author })}
            />
          ))}
        </Rows>
      </Block>
    )
  );
}
