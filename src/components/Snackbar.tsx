import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing } from '../theme';

const DISPLAY_DURATION_MS = 4000;

const MessageContext = createContext<string | undefined>(undefined);
const SetMessageContext = createContext<(message: string | undefined) => void>(
  () => {},
);

/** Holds the message above the navigator, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string>();
  useAnnouncement(message);
  return (
    <SetMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetMessageContext>
  );
}

/** Returns the function that shows a message. */
export function useSnackbar(): (message: string) => void {
  return useContext(SetMessageContext);
}

/** Shows the current message `bottomInset` above the bottom of its parent. */
export function SnackbarOutlet({ bottomInset }: { bottomInset: number }) {
  const message = useContext(MessageContext);
  const setMessage = useContext(SetMessageContext);
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={message}
      visible
      duration={DISPLAY_DURATION_MS}
      onDismiss={() => setMessage(undefined)}
      wrapperStyle={{ paddingBottom: bottomInset }}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.page,
    marginVertical: 12,
    borderRadius: radius.control,
  },
});
