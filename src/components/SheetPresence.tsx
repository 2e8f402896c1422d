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
  const [wasOpen, setWasOpen] = useState(Boolean(children));
  // A sheet that reopens before it has slid out starts with fresh state.
  const [openCount, setOpenCount] = useState(0);
  const isOpen = Boolean(children);
  const isClosing = !isOpen && Boolean(lastSheet);
  if (isOpen && children !== lastSheet) {
    setLastSheet(children);
  }
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setOpenCount(isOpen ? openCount + 1 : openCount);
  }

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => setLastSheet(null), exitDurationMs);
      return () => clearTimeout(timer);
    }
  }, [isClosing, exitDurationMs]);

  return (
    <IsClosingContext key={openCount} value={isClosing}>
      {lastSheet}
    </IsClosingContext>
  );
}

export function useIsSheetClosing(): boolean {
  return useContext(IsClosingContext);
}
