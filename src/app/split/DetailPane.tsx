import { useRef, type ReactNode } from 'react';
import { ItemDetail, type ItemScrolling } from '../../features/item';
import { useShortcuts } from '../../shared/keys';
import { OpenItemContext, visitTo, type Visit } from '../../shared/navigation';
import { CrashBoundary, Page } from '../../shared/ui';
import { useShowList } from '../navigation/useShowList';
import { Layer } from './Layer';
import { fitsTwoPanes } from './paneWidths';
import { TurnSummary } from './TurnSummary';

interface Props {
  windowWidth: number;
  trail: Visit[];
  /** Goes along the bottom, except under an item reached through a link. */
  bar: ReactNode;
  onChange: (trail: Visit[]) => void;
}

/** Under a screenful, so that the last lines stay in view. */
const PAGE = 0.85;

/** The open item, and over it those reached through links, so that Back finds each as it was left. */
export function DetailPane({ windowWidth, trail, bar, onChange }: Props) {
  const twoPanes = fitsTwoPanes(windowWidth);
  const showList = useShowList();
  const inFront = useRef<ItemScrolling>(null);
  useShortcuts(
    trail.length > 0
      ? {
          pageDown: () => inFront.current?.scrollBy(PAGE),
          pageUp: () => inFront.current?.scrollBy(-PAGE),
          top: () => inFront.current?.toTop(),
          end: () => inFront.current?.toEnd(),
        }
      : {},
  );

  if (trail.length === 0) {
    return (
      twoPanes && (
        <>
          <Page layout="centred">
            <TurnSummary />
          </Page>
          {bar}
        </>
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
                scrollRef={visit === trail.at(-1) ? inFront : undefined}
                onExit={leave}
                onFilter={kind => showList(kind, twoPanes ? trail : [])}
              />
            </CrashBoundary>
          </OpenItemContext>
          {depth === 0 && bar}
        </>
      )}
    </Layer>
  ));
}
