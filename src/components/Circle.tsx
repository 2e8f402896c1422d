import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, tones, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 40;

interface CircleProps {
  size?: number;
  tone?: Tone;
}

function Circle({
  size,
  tone,
  children,
}: Required<CircleProps> & { children: ReactNode }) {
  const { colors } = useAppTheme();
  const backgroundColor = colors[tones[tone].background];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconCircle({
  icon,
  size = DEFAULT_SIZE,
  tone = 'primary',
}: CircleProps & { icon: IconName }) {
  return (
    <Circle size={size} tone={tone}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Circle>
  );
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => [...word].slice(0, 1));
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

type AvatarProps = CircleProps & ({ name: string } | { initials: string });

export function Avatar({
  size = DEFAULT_SIZE,
  tone = 'primary',
  ...content
}: AvatarProps) {
  return (
    <Circle size={size} tone={tone}>
      <Text
        allowFontScaling={false}
        color={tones[tone].foreground}
        style={[styles.initials, { fontSize: size * 0.36, lineHeight: size }]}
      >
        {'name' in content ? getInitials(content.name) : content.initials}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  initials: { fontWeight: '700' },
});
