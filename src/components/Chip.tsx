import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radius, spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Adds the chevron of a chip that opens a picker. */
  dropdown?: boolean;
  /** When given, the chip is a checkbox, or a radio button if `exclusive`. */
  selected?: boolean;
  exclusive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  dropdown = false,
  selected,
  exclusive = false,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useAppTheme();
  const selectableRole = exclusive ? 'radio' : 'checkbox';
  const leadingIcon = selected && !exclusive ? 'check' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : selectableRole}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.primaryContainer : colors.surface,
          borderColor: selected ? colors.primaryContainer : colors.border,
        },
      ]}
      contentStyle={[styles.content, dropdown && styles.dropdownContent]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color="primary" />}
      <Text
        variant="label"
        color={selected ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {dropdown && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges from inside the page margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 240, borderRadius: radius.pill, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
  dropdownContent: { paddingRight: 8 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  rowContent: { gap: 8, paddingHorizontal: spacing.page },
});
