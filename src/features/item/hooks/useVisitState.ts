import { useEffect, useState } from 'react';
import type { Visit } from '../../../shared/navigation';

/** State that lasts as long as its visit, though a change of language mounts the screen anew. */
export function useVisitState<Value>(
  kept: WeakMap<Visit, Value>,
  visit: Visit,
  initial: () => Value,
) {
  const [value, setValue] = useState(() => kept.get(visit) ?? initial());
  useEffect(() => {
    kept.set(visit, value);
  }, [kept, visit, value]);
  return [value, setValue] as const;
}
