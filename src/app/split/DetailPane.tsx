import type { Item } from '../../core/model/item';
import { ItemDetail } from '../../features/item';
import { useTranslation } from '../../i18n';
import { OpenItemContext, visitTo, type Visit } from '../../shared/navigation';
import { CrashBoundary, Page, StateCard } from '../../shared/ui';
import { useShowList } from '../navigation/useShowList';
import { Layer } from './Layer';
import { fitsTwoPanes } from './paneWidths';
import { Stepper } from './Stepper';

interface Props {
  windowWidth: number;
  trail: Visit[];
  order: readonly Item[];
  onChange: (trail: Visit[]) => void;
}

/** The open item, and over it those reached through links, so that Back finds each as it was left. */
export function DetailPane({ windowWidth, trail, order, onChange }: Props) {
  const { t } = useTranslation();
  const twoPanes = fitsTwoPanes(windowWidth);
  const showList = useShowList();

  if (trail.length === 0) {
    return (
      twoPanes && (
        <Page layout="centred">
          <StateCard
            icon="chat-bubble"
            title={t('shell.noItem.title')}
            message={t('shell.noItem.message')}
          />
        </Page>
      )
    );
  }

  return trail.map((visit, depth) => (
    <Layer
      key={depth}
      covered={depth < trail.length - 1}
      width={windowWidth}
      slides={!twoPanes}
      onLeave={() => onChange(trail.slice(0, depth))}
    >
      {leave => (
        <>
          <OpenItemContext value={key => onChange([...trail, visitTo(key)])}>
            <CrashBoundary resetKey={visit.id} onBack={leave}>
              <ItemDetail
                visit={visit}
                exit={!twoPanes ? 'back' : depth > 0 ? 'return' : 'close'}
                onExit={leave}
                onFilter={kind => showList(kind, twoPanes ? trail : [])}
              />
            </CrashBoundary>
          </OpenItemContext>
          {depth === 0 && <Stepper visit={visit} order={order} />}
        </>
      )}
    </Layer>
  ));
}
