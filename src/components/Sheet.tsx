import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { css, FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TRANSITION_DURATION_MS, useAppTheme } from '../theme';
import {
  DialogOverlay,
  type DialogOverlayProps,
  type DialogQuestion,
} from './ConfirmDialog';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { SheetPanel } from './SheetPanel';
import { useIsSheetClosing } from './SheetPresence';
import { Text } from './Text';
import { getDiscardQuestion } from './UnsavedChangesGuard';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** Replaces the question about discarding changes. */
  closeQuestion?: DialogQuestion;
  /** A confirmation that covers the sheet. */
  dialog?: DialogOverlayProps;
  /** Set to false for rows, which bring their own margin. */
  padded?: boolean;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Render it conditionally inside a `SheetPresence`. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  closeQuestion = getDiscardQuestion(),
  dialog,
  padded = true,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isClosing = useIsSheetClosing();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const closeDialog: DialogOverlayProps = {
    ...closeQuestion,
    onConfirm: () => {
      setIsAskingToDiscard(false);
      onClose();
    },
    onCancel: () => setIsAskingToDiscard(false),
  };
  const shownDialog = isAskingToDiscard ? closeDialog : dialog;

  function requestClose() {
    if (hasUnsavedChanges && !isClosing) {
      setIsAskingToDiscard(true);
    } else {
      onClose();
    }
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {subtitle ? (
          <Text color="secondaryText" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        filled
        icon="close"
        label={t('common.close')}
        onPress={requestClose}
      />
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={shownDialog?.onCancel ?? requestClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        aria-hidden={isClosing}
        style={[styles.frame, isClosing && styles.inert]}
      >
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View
            style={[
              styles.frame,
              { backgroundColor: colors.backdrop },
              isClosing && animations.fadeOut,
            ]}
          />
        </Animated.View>
        <KeyboardAvoidingView
          aria-hidden={Boolean(shownDialog)}
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.frame}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={[
              styles.dismissArea,
              { minHeight: insets.top + spacing.page },
            ]}
          />
          <SheetPanel
            header={header}
            staysOpen={hasUnsavedChanges}
            onDismiss={requestClose}
          >
            <OfflineBanner />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={[
                padded ? styles.content : styles.rows,
                Boolean(footer) && styles.aboveFooter,
              ]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetPanel>
        </KeyboardAvoidingView>
        {shownDialog && !isClosing && <DialogOverlay {...shownDialog} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const animations = css.create({
  fadeOut: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
    animationDuration: TRANSITION_DURATION_MS,
    animationFillMode: 'forwards',
  },
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingTop: 4,
    paddingBottom: 8,
  },
  titles: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: {
    gap: 16,
    paddingHorizontal: spacing.page,
    paddingTop: 8,
    paddingBottom: spacing.page,
  },
  rows: {
    paddingHorizontal: spacing.page - spacing.cardPadding,
    paddingBottom: 12,
  },
  aboveFooter: { paddingBottom: 8 },
  footer: {
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingTop: 12,
    paddingBottom: 16,
  },
});
