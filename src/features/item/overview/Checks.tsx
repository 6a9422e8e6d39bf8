import { useState } from 'react';
import type { Check } from '../../../core/model/conversation';
import type { Item } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { CiDot } from '../../../shared/item';
import { useOpenOnWeb } from '../../../shared/navigation';
import { Icon } from '../../../shared/ui';
import { isWebUrl } from '../markdown/references';
import { Line } from './Line';
import { LineGroup } from './LineGroup';

const SHOWN_AT_FIRST = 4;
const URGENT_FIRST = [
  'failure',
  'cancelled',
  'pending',
  'success',
  'skipped',
] as const;
const OUTCOME_ICONS = {
  cancelled: 'block',
  skipped: 'do-not-disturb-on',
} as const;

const resultOf = ({ outcome, state }: Check) => outcome ?? state;

interface Props {
  item: Item;
  checks: Check[] | null | undefined;
  loading: boolean;
}

/** A few checks are all shown. Of many, only those that are not green, until the user asks for the rest. */
export function Checks({ item, checks, loading }: Props) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const denied = item.row.pull?.ci?.denied;
  if (!item.ci && !denied) return null;

  const groups = URGENT_FIRST.map(result => ({
    result,
    members: checks?.filter(check => resultOf(check) === result) ?? [],
  })).filter(({ members }) => members.length > 0);
  const sorted = groups.flatMap(({ members }) => members);
  const folds = sorted.length > SHOWN_AT_FIRST;
  const shown =
    folds && !whole
      ? sorted
          .filter(({ state }) => state !== 'success')
          .slice(0, SHOWN_AT_FIRST)
      : sorted;
  const counts = groups
    .map(({ result, members }) =>
      t(`item.checks.counts.${result}`, { total: members.length }),
    )
    .join(t('item.comma'));
  const missing = loading ? 'common.loading' : 'item.checks.notLoaded';
  return (
    <LineGroup>
      {(folds || denied || !checks) && (
        <Line
          mark={
            item.ci && !checks ? (
              <CiDot state={item.ci} testID="checks-dot" />
            ) : (
              <Icon name="checklist" size={17} />
            )
          }
          title={t('item.checks.title')}
          note={denied ? t('item.checks.denied') : counts || t(missing)}
          tap={
            folds && {
              kind: whole ? 'collapse' : 'expand',
              run: () => setWhole(!whole),
            }
          }
        />
      )}
      {shown.map((check, index) => (
        <CheckLine key={index} {...check} />
      ))}
    </LineGroup>
  );
}

function CheckLine({ context, state, outcome, description, targetUrl }: Check) {
  const { t } = useTranslation();
  const openOnWeb = useOpenOnWeb();
  const notes = [outcome && t(`item.checks.${outcome}`), description];
  return (
    <Line
      mark={
        outcome ? (
          <Icon name={OUTCOME_ICONS[outcome]} size={17} />
        ) : (
          <CiDot state={state} testID="check-dot" />
        )
      }
      title={context}
      note={notes.filter(Boolean).join(' · ')}
      tap={
        !!targetUrl &&
        isWebUrl(targetUrl) && { kind: 'web', run: () => openOnWeb(targetUrl) }
      }
    />
  );
}
