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
import Animated, {
  css,
  FadeIn,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, TRANSITION_DURATION_MS, useAppTheme } from '../theme';
import { DialogOverlay, type DialogQuestion } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { getDiscardQuestion } from './UnsavedChangesGuard';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** Replaces the question about discarding changes. */
  closeQuestion?: DialogQuestion;
  /** Set to false for rows, which bring their own margin. */
  padded?: boolean;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  closeQuestion = getDiscardQuestion(),
  padded = true,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const requestClose = () =>
    hasUnsavedChanges ? setIsAskingToDiscard(true) : onClose();
  const keepOpen = () => setIsAskingToDiscard(false);

  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={isAskingToDiscard ? keepOpen : requestClose}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        aria-hidden={isAskingToDiscard}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.frame}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.page }]}
        />
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            !isMotionReduced && animations.slideIn,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="section">
                {title}
              </Text>
              {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
            </View>
            <IconButton
              filled
              icon="close"
              label={t('common.close')}
              onPress={requestClose}
            />
          </View>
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
        </Animated.View>
      </KeyboardAvoidingView>
      {isAskingToDiscard && (
        <DialogOverlay
          {...closeQuestion}
          onConfirm={() => {
            setIsAskingToDiscard(false);
            onClose();
          }}
          onCancel={keepOpen}
        />
      )}
    </Modal>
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
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingTop: 16,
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
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingTop: 12,
    paddingBottom: 16,
  },
});
