import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, TRANSITION_DURATION_MS, useAppTheme } from '../theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The picture of a switch. `SwitchRow` makes its whole row the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const { colors } = useAppTheme();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          thumbTransition,
          {
            transitionDuration,
            backgroundColor: isOn ? colors.onPrimary : colors.surface,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          },
        ]}
      />
    </View>
  );
}

const thumbTransition = { transitionProperty: 'transform' } as const;

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
