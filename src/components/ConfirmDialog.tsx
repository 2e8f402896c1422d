import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, TRANSITION_DURATION_MS, useAppTheme } from '../theme';
import { Button } from './Button';
import { IconCircle } from './Circle';
import type { IconName } from './Icon';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

export interface DialogQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon: IconName;
  destructive?: boolean;
}

export interface DialogOverlayProps extends DialogQuestion {
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  error?: Error | null;
  /** Further buttons, between the confirm and cancel buttons. */
  children?: ReactNode;
}

/** Covers the modal that it is rendered in. */
export function DialogOverlay({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  icon,
  destructive = false,
  busy = false,
  error = null,
  children,
}: DialogOverlayProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <SafeAreaView style={styles.frame}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <IconCircle
            icon={icon}
            size={48}
            tone={destructive ? 'error' : 'primary'}
          />
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          {children}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            disabled={busy}
            onPress={onCancel}
          />
        </ScrollView>
      </SafeAreaView>
    </Animated.View>
  );
}

/**
 * Inside a `Sheet`, use its `dialog` instead: when nested modals close together, iOS can leave the
 * outer one presented, and it then blocks every touch.
 */
export function ConfirmDialog({
  visible,
  ...props
}: DialogOverlayProps & { visible: boolean }) {
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => !props.busy && props.onCancel()}
    >
      <DialogOverlay {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.sheet,
  },
  content: { gap: 8, padding: spacing.page, paddingBottom: 12 },
  message: { marginBottom: 10 },
});
