import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radius, spacing, TRANSITION_DURATION_MS, useAppTheme } from '../theme';
import { Button } from './Button';
import { IconCircle } from './Circle';
import type { IconName } from './Icon';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
  busy?: boolean;
  error?: Error | null;
  /** Further buttons, between the confirm and cancel buttons. */
  children?: ReactNode;
}

/** Above a `Sheet`, render the dialog inside it: iOS presents only nested modals together. */
export function ConfirmDialog({
  visible,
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
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !busy && onCancel()}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <SafeAreaView style={styles.frame}>
          <ScrollView
            bounces={false}
            style={[styles.dialog, { backgroundColor: colors.surface }]}
            contentContainerStyle={styles.content}
          >
            {icon && (
              <IconCircle
                icon={icon}
                size={48}
                tone={destructive ? 'error' : 'primary'}
              />
            )}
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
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
