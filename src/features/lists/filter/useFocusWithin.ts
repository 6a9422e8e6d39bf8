import { useEffect, useEffectEvent, useState } from 'react';

/** In a browser a press takes the focus first, and what is pressed must not move or go before the release. */
const LEAVE_AFTER_MS = 300;

/** Whether one of the elements that get the handlers has the focus. */
export function useFocusWithin(onLeave: () => void) {
  const [focus, setFocus] = useState<'in' | 'leaving' | 'out'>('out');
  const leave = useEffectEvent(() => {
    setFocus('out');
    onLeave();
  });

  useEffect(() => {
    if (focus !== 'leaving') return;
    const timer = setTimeout(() => leave(), LEAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [focus]);

  const handlers = {
    onFocus: () => setFocus('in'),
    onBlur: () => setFocus('leaving'),
  };
  return [focus !== 'out', handlers] as const;
}
