import { useEffect, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { CoverableProps } from './coverable';

const shown: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
// The delay lets the cover slide in first.
const hidden: CSSProperties = {
  ...shown,
  visibility: 'hidden',
  transition: 'visibility 0s 250ms',
};

/** Also gives the keyboard focus back to where it was. */
export function Coverable({ covered, style, children }: CoverableProps) {
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!covered && document.activeElement === document.body) {
      lastFocused.current?.focus({ preventScroll: true });
    }
  }, [covered]);
  return (
    <View style={style}>
      <div
        inert={covered}
        aria-hidden={covered}
        style={covered ? hidden : shown}
        onFocus={event => {
          lastFocused.current = event.target;
        }}
      >
        {children}
      </div>
    </View>
  );
}
