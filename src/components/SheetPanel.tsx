import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  css,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radius, TRANSITION_DURATION_MS, useAppTheme } from '../theme';
import { useIsSheetClosing } from './SheetPresence';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  /** The area by which the panel is dragged. */
  header: ReactNode;
  onDismiss: () => void;
  /** When true, `onDismiss` only asks a question, so the panel returns to its position. */
  staysOpen: boolean;
  children: ReactNode;
}

/** The surface of a `Sheet`, which slides in and out and can be dragged down. */
export function SheetPanel({
  header,
  onDismiss,
  staysOpen,
  children,
}: SheetPanelProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const slide = useIsSheetClosing() ? animations.slideOut : animations.slideIn;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      'worklet';
      const isDismissed =
        !canceled &&
        (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (isDismissed) {
        scheduleOnRN(onDismiss);
      }
      if (!isDismissed || staysOpen) {
        dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.frame, !isMotionReduced && slide]}
    >
      <Animated.View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View
              style={[styles.handle, { backgroundColor: colors.inputBorder }]}
            />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

// A transform, unlike a layout animation, lets the keyboard move the sheet while it opens.
const animations = css.create({
  slideIn: {
    animationName: {
      from: { transform: [{ translateY: '100%' }] },
      to: { transform: [{ translateY: '0%' }] },
    },
    animationDuration: TRANSITION_DURATION_MS,
    animationTimingFunction: 'ease-out',
  },
  slideOut: {
    animationName: {
      from: { transform: [{ translateY: '0%' }] },
      to: { transform: [{ translateY: '100%' }] },
    },
    animationDuration: TRANSITION_DURATION_MS,
    animationTimingFunction: 'ease-in',
    animationFillMode: 'forwards',
  },
});

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: radius.pill,
  },
});
