import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';

import { type Colors, useAppTheme } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
