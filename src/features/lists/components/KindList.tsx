import { useNavigationState } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import type { Item, Kind } from '../../../core/model/item';
import { hiddenTabsAreFound } from '../../../platform/lists';
import { FilterBar, useListView } from '../filter';
import { EntryList } from './EntryList';

export interface Matches {
  items: () => readonly Item[];
}

interface Props {
  kind: Kind;
  /** Set to this tab's matches while it is the chosen tab. */
  inFrontRef: RefObject<Matches | null>;
}

/** One tab. The other stays mounted to keep its place, but gives up its names: each is on the screen once. */
export function KindList({ kind, inFrontRef }: Props) {
  const view = useListView(kind);
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === kind,
  );
  const unnamed = hiddenTabsAreFound && !chosen;
  useEffect(() => {
    if (chosen) {
      inFrontRef.current = view;
    }
  }, [chosen, inFrontRef, view]);
  return (
    <>
      {!unnamed && <FilterBar view={view} />}
      <EntryList view={view} unnamed={unnamed} />
    </>
  );
}
