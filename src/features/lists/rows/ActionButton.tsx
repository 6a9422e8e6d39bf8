import { StyleSheet, type ViewProps } from 'react-native';
import { t } from '../../../i18n';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { actionLooks, type RowAction } from './rowActions';

interface Props extends Pick<ViewProps, 'style'> {
  action: RowAction;
  ink: 'text' | 'onStrong';
  disabled?: boolean;
  onPress: () => void;
}

/** An action's icon over its name. */
export const ActionButton = ({ action, ink, style, ...rest }: Props) => (
  <Touchable feedback="shrink" style={[styles.button, style]} {...rest}>
    <Icon name={actionLooks[action].icon} size={22} tone={ink} />
    <Text
      variant="chip"
      tone={ink}
      maxFontSizeMultiplier={1.4}
      style={styles.label}
    >
      {t(`lists.actions.${action}`)}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  label: { textAlign: 'center' },
});
