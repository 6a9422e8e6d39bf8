import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

interface Props {
  number: number;
  title: string;
  children: ReactNode;
}

export function Step({ number, title, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.heading}>
        <View style={styles.disc}>
          <Text variant="meta" tone="accent">
            {number}
          </Text>
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  step: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  disc: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
}));
