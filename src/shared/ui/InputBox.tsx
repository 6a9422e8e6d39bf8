import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { fonts, radius, size, space, stylesHook, useTheme } from '../theme';
import { forgetTap } from './doubleTap';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface Props extends InputProps {
  leading?: ReactNode;
  invalid?: boolean;
}

/** The box that every field shares. What people type here is mostly names, so it is never corrected. */
export function InputBox({
  leading,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        style,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        aria-invalid={invalid}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.quiet}
        style={styles.input}
        onChange={forgetTap}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.gutter,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.xs,
    paddingLeft: 0,
    paddingRight: space.xs,
    fontSize: 14,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
