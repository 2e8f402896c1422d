import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../theme';

const IsClosingContext = createContext(false);

/**
 * Keeps a removed `Sheet` mounted while it slides out. Reanimated's `exiting` cannot do so, because
 * a `Modal` disappears with its content.
 */
export function SheetPresence({ children }: { children: ReactNode }) {
  const exitDurationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const [lastSheet, setLastSheet] = useState(children);
  if (children && children !== lastSheet) {
    setLastSheet(children);
  }
  const isClosing = !children && Boolean(lastSheet);

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => setLastSheet(null), exitDurationMs);
      return () => clearTimeout(timer);
    }
  }, [isClosing, exitDurationMs]);

  return <IsClosingContext value={isClosing}>{lastSheet}</IsClosingContext>;
}

export function useIsSheetClosing(): boolean {
  return useContext(IsClosingContext);
}
