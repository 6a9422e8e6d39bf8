import { useNavigationState } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import type { Item, Kind } from '../../../core/model/item';
import { FilterBar, useListView } from '../filter';
import { EntryList } from './EntryList';
import { RowMenus } from './RowMenus';

export interface Matches {
  items: () => readonly Item[];
}

interface Props {
  kind: Kind;
  /** Set to this tab's matches while it is the chosen tab. */
  inFront: RefObject<Matches | null>;
}

/** One tab. The other stays mounted to keep its place, but gives up its names: each is on the screen once. */
export function KindList({ kind, inFront }: Props) {
  const view = useListView(kind);
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === kind,
  );
  useEffect(() => {
    if (chosen) {
      inFront.current = view;
    }
  }, [chosen, inFront, view]);
  return (
    <RowMenus kind={kind}>
      {chosen && <FilterBar view={view} />}
      <EntryList view={view} unnamed={!chosen} />
    </RowMenus>
  );
}
