import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type Colors, CONTROL_HEIGHT, radius, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger' | 'dangerTonal';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: keyof Colors; background?: keyof Colors }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onError', background: 'error' },
  dangerTonal: { foreground: 'error', background: 'errorContainer' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact = variant === 'text',
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        !compact && styles.fullHeight,
        background && { backgroundColor: colors[background] },
        busy && styles.busy,
        style,
      ]}
      contentStyle={[styles.content, variant === 'text' && styles.textContent]}
    >
      {busy && (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={colors[foreground]}
        />
      )}
      {icon && !busy && <Icon name={icon} color={foreground} />}
      <Text
        centered
        variant={compact ? 'label' : 'title'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control },
  fullHeight: { minHeight: CONTROL_HEIGHT },
  busy: { opacity: 0.8 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  textContent: { paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
