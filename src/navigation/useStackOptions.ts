import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** `Screen` draws the header, so that the keyboard's overlap is measured from the window's top. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
}
