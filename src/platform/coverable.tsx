import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export interface CoverableProps {
  covered: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While covered it is out of reach, yet stays laid out and so keeps its scroll position. */
export function Coverable({ covered, ...rest }: CoverableProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      pointerEvents={covered ? 'none' : 'auto'}
      {...rest}
    />
  );
}
