import { useState } from 'react';
import type { CiState, Item } from '../../../core/model/item';
import type { Check } from '../../../core/model/conversation';
import { useTranslation } from '../../../i18n';
import { useOpenOnWeb } from '../../../shared/navigation';
import { CiDot } from '../../../shared/item';
import { useSnapshot } from '../../../shared/tracker';
import { Button } from '../../../shared/ui';
import { isWebUrl } from '../markdown/references';
import { Block, Note, Rows } from './Block';
import { Line } from './Line';

const SHOWN_AT_FIRST = 6;
const URGENT_FIRST: CiState[] = ['failure', 'pending', 'success'];

interface Props {
  item: Item;
  checks: Check[] | null;
  loading: boolean;
}

export function Checks({ item, checks, loading }: Props) {
  const { t } = useTranslation();
  const synced = useSnapshot(({ settings }) => settings.syncStatuses);
  const denied = synced && item.row.pull?.ci?.denied;
  if (!item.ci && !denied) {
    return null;
  }
  return (
    <Block
      title={t('item.checks.title')}
      mark={item.ci && <CiDot state={item.ci} testID="checks-dot" />}
    >
      {!!checks?.length && <CheckList checks={checks} />}
      {denied ? (
        <Note>{t('item.checks.denied')}</Note>
      ) : (
        !checks && (
          <Note>{t(loading ? 'common.loading' : 'item.checks.notLoaded')}</Note>
        )
      )}
    </Block>
  );
}

function CheckList({ checks }: { checks: Check[] }) {
  const { t } = useTranslation();
  const openOnWeb = useOpenOnWeb();
  const [whole, setWhole] = useState(false);
  const sorted = URGENT_FIRST.flatMap(state =>
    checks.filter(check => check.state === state),
  );
  const shown = whole ? sorted : sorted.slice(0, SHOWN_AT_FIRST);
  return (
    <Rows>
      {shown.map(({ context, state, description, targetUrl }, index) => (
        <Line
          key={index}
          mark={<CiDot state={state} testID="check-dot" />}
          title={context}
          note={description}
          link={
            targetUrl && isWebUrl(targetUrl)
              ? { follow: () => openOnWeb(targetUrl) }
              : undefined
          }
        />
      ))}
      {shown.length < checks.length && (
        <Button
          variant="bare"
          label={t('item.checks.showAll', { total: checks.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Rows>
  );
}
