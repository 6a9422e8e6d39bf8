import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowText {
  label: string;
  help?: string;
  icon?: IconName;
  danger?: boolean;
}

/** The icon and words that begin a settings row or a sheet option. */
export function RowContent({ label, help, icon, danger }: RowText) {
  return (
    <>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'quiet'} />}
      <View style={styles.words}>
        <Text variant="label" tone={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!help && (
          <Text variant="caption" tone="quiet">
            {help}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
