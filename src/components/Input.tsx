import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  radius,
  useAppTheme,
} from '../theme';

export interface InputProps extends Omit<TextInputProps, 'style' | 'editable'> {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  disabled?: boolean;
  /** Starts a multiline input at two lines instead of four. */
  compact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined box that text fields and the search field share. */
export function Input({
  invalid = false,
  disabled = false,
  compact = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const highlightColor = invalid ? colors.error : colors.primary;
  return (
    <View
      aria-disabled={disabled}
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: colors.inputBorder },
        (invalid || isFocused) && {
          borderColor: highlightColor,
          boxShadow: `inset 0 0 0 1px ${highlightColor}`,
        },
        disabled && styles.disabled,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        {...props}
        readOnly={disabled}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text },
          props.multiline && styles.multiline,
          compact && styles.compact,
          Boolean(leading) && styles.afterLeading,
          Boolean(trailing) && styles.beforeTrailing,
        ]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 14,
    paddingVertical: 8,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  compact: { minHeight: 72 },
  leading: { paddingLeft: 14 },
  afterLeading: { paddingLeft: 8 },
  trailing: { paddingRight: 4 },
  beforeTrailing: { paddingRight: 0 },
});
