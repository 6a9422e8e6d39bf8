import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme';
import type { Ink } from './Text';

/** Decoration only: whatever holds it says what is busy. */
export function Spinner({ tone = 'accent' }: { tone?: Ink }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[tone]} />;
}
