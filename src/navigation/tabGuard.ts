import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
} from 'react';

import { useBackButton } from './useBackButton';

/** Runs instead of a change of tab. Calling `leave` completes the change. */
export type TabGuard = (leave: () => void) => void;

/** The guard of the focused tab, which the tab navigator consults on each press. */
export const TabGuardContext = createContext<RefObject<TabGuard | null>>({
  current: null,
});

/**
 * Intercepts the tab bar and Android's back button while `isEnabled` is true. `usePreventRemove`
 * does not apply, because a change of tab removes no screen.
 */
export function useTabGuard(isEnabled: boolean, guard: TabGuard): void {
  const guardRef = useContext(TabGuardContext);
  const navigation = useNavigation();
  const isActive = useIsFocused() && isEnabled;
  const runGuard = useEffectEvent(guard);
  useBackButton(isEnabled, () => guard(navigation.goBack));

  useEffect(() => {
    if (!isActive) {
      return;
    }
    guardRef.current = leave => runGuard(leave);
    return () => {
      guardRef.current = null;
    };
  }, [isActive, guardRef]);
}
