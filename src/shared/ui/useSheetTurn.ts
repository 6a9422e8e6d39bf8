import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { screenTurns, SheetTurns, useIsTaken } from './sheetTurns';

/** Time for the system to finish dismissing a modal that React has already let go. */
const DISMISSAL_MS = 60;

export const SheetParent = createContext({ turns: screenTurns, open: true });

/** Decides when a sheet that wants to be visible may be on screen. */
export function useSheetTurn(visible: boolean) {
  const id = useId();
  const { turns, open: parentOpen } = useContext(SheetParent);
  const [innerTurns] = useState(() => new SheetTurns());
  const dismissal = useRef<ReturnType<typeof setTimeout>>(undefined);

  const wanted = visible && parentOpen;
  const open =
    useSyncExternalStore(turns.subscribe, () => turns.isTurnOf(id)) && wanted;
  const covered = useIsTaken(innerTurns);

  useEffect(() => (wanted ? turns.ask(id) : undefined), [wanted, turns, id]);
  useEffect(() => {
    if (open) {
      clearTimeout(dismissal.current);
      turns.enter(id);
    }
  }, [open, turns, id]);
  useEffect(() => () => turns.leave(id), [turns, id]);

  return {
    // A sheet outlasts the sheets inside it: iOS would dismiss only the inner one.
    onScreen: open || covered,
    inFront: open && !covered,
    asParent: useMemo(() => ({ turns: innerTurns, open }), [innerTurns, open]),
    onHidden: () => {
      dismissal.current = setTimeout(() => turns.leave(id), DISMISSAL_MS);
    },
  };
}
