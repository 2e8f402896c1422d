import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { IconCircle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Keeps the subtitle on one line, for text that users enter, such as an email address. */
  truncatesSubtitle?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further content below the subtitle, such as badges. */
  children?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  truncatesSubtitle = false,
  icon,
  tone,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  trailing,
  children,
}: RowContentProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text variant="title" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="footnote"
            color="secondaryText"
            numberOfLines={truncatesSubtitle ? 1 : undefined}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A row with `onPress` ends in a chevron unless `trailing` is given. */
export function Row({
  onPress,
  disabled,
  accessibilityLabel,
  ...content
}: RowProps) {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
    >
      <RowContent trailing={<Icon name="chevron-right" />} {...content} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...content
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...content} trailing={<Toggle isOn={value} />} />
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  selected: boolean;
  onPress: () => void;
  role?: keyof typeof CHOICE_ICONS;
  disabled?: boolean;
}

export function ChoiceRow({
  selected,
  onPress,
  role = 'radio',
  disabled,
  ...content
}: ChoiceRowProps) {
  const indicator = (
    <Icon
      name={CHOICE_ICONS[role][selected ? 'on' : 'off']}
      size={24}
      color={selected ? 'primary' : 'outline'}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
    >
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
