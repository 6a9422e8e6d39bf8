import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Kind } from '../../../core/model/item';
import { withView } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { useUpdateList } from '../../../shared/listState';
import { useSnapshot } from '../../../shared/tracker';
import { Button, StateCard } from '../../../shared/ui';
import type { ListView } from '../filter';

/** An empty My turn. It also says what is left elsewhere. */
export function CaughtUp({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const tabs = useNavigation<NavigationProp<Record<Kind, undefined>>>();
  const update = useUpdateList();
  const other = view.kind === 'pr' ? 'issue' : 'pr';
  const elsewhere = useSnapshot(({ totals }) => totals.turns[other]);
  const items = useSnapshot(snapshot => snapshot.items[view.kind]);
  const waiting = items.filter(item => item.waiting).length;
  return (
    <StateCard
      icon="task-alt"
      title={t('lists.caughtUp.title')}
      message={
        waiting > 0
          ? t(`lists.caughtUp.waiting.${view.kind}`, { count: waiting })
          : t('lists.caughtUp.noneWaiting')
      }
      action={
        elsewhere > 0
          ? {
              label: t(`lists.caughtUp.${other}`, { count: elsewhere }),
              onPress: () => {
                update(other, state => withView(state, 'myTurn'));
                tabs.navigate(other);
              },
            }
          : undefined
      }
    >
      {waiting > 0 && (
        <Button
          variant="bare"
          label={t('lists.caughtUp.showWaiting')}
          onPress={() => view.openView('waiting')}
        />
      )}
    </StateCard>
  );
}
