import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RowContent, type RowText } from './RowContent';
import { useRowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends RowText {
  disabled?: boolean;
  testID?: string;
}

interface Props extends RowProps {
  value?: string;
  /** Without it the row only states a fact. */
  onPress?: () => void;
  /** Says where the row leads; `null` for an action that stays here. */
  cue?: IconName | null;
  trailing?: ReactNode;
}

export function LinkRow({
  value,
  onPress,
  cue = 'chevron-right',
  trailing,
  disabled,
  testID,
  ...text
}: Props) {
  const styles = useRowStyles();
  const content = (
    <>
      <RowContent {...text} />
      {!!value && (
        <Text variant="meta" tone="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      testID={testID}
      style={styles.row}
    >
      {content}
      {cue && <Icon name={cue} />}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}
