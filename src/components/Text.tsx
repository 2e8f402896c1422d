import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import { type Colors, typography, useAppTheme } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  /** Gives all digits one width, for times and amounts. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular = false,
  centered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
