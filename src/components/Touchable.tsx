import type { ReactNode } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme';

interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'testID'
> {
  onPress: () => void;
  disabled?: boolean;
  /** The shape and background, to which the press feedback is clipped. */
  style?: StyleProp<ViewStyle>;
  /** The layout of `children`. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: the platform's press feedback on a full-size touch target. */
export function Touchable({
  role = 'button',
  onPress,
  disabled = false,
  style,
  contentStyle,
  children,
  ...props
}: TouchableProps) {
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
