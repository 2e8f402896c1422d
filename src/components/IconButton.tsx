import { StyleSheet } from 'react-native';

import { type Colors, radius, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => void;
  /** Draws the round background that header buttons have. */
  filled?: boolean;
  color?: keyof Colors;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled = false,
  color = filled ? 'text' : 'secondaryText',
  disabled,
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, filled && { backgroundColor: colors.background }]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
});
