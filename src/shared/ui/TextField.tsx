import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends InputProps {
  label: string;
  /** Shown under the field while it has no error. */
  help?: string;
  error?: string;
}

export function TextField({ label, help, error, style, ...rest }: Props) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="meta" aria-hidden>
        {label}
      </Text>
      <InputBox aria-label={label} invalid={!!error} {...rest} />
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
