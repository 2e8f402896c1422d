import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radius, spacing, useAppTheme } from '../theme';
import { RowGroup } from './Card';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.pill,
}: SkeletonBlockProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.fill }}
    />
  );
}

/** Pulses its blocks, and presents them to a screen reader as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, !isMotionReduced && animations.pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '70%'} />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  skeleton: { gap: spacing.cardGap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 8 },
});
