import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown under the field while it has no error. */
  help?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The words around an input. The input carries the label as its own spoken name. */
export function Field({
  label,
  help,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="meta" aria-hidden>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text variant="meta" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!help && (
        <Text variant="caption" tone="quiet">
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
