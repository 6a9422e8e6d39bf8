import { createContext, useContext, useState, type ReactNode } from 'react';
import type { Visit } from '../../shared/navigation';
import { useSnapshot } from '../../shared/tracker';

const TrailContext = createContext<Visit[]>([]);
const SetTrailContext = createContext<(trail: Visit[]) => void>(() => {});

/** The item that is open with the lists, then those reached through its links. */
export const useTrail = () => useContext(TrailContext);
export const useSetTrail = () => useContext(SetTrailContext);

/**
 * Above the screens, which a change of language mounts afresh. As a route's parameter,
 * each step to another item would draw both navigators again.
 */
export function TrailProvider({ children }: { children: ReactNode }) {
  const [trail, setTrail] = useState<Visit[]>([]);
  const hasServer = useSnapshot(({ servers }) => servers.length > 0);
  if (!hasServer && trail.length > 0) setTrail([]);
  return (
    <SetTrailContext value={setTrail}>
      <TrailContext value={trail}>{children}</TrailContext>
    </SetTrailContext>
  );
}
