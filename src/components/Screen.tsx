import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../theme';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { SnackbarOutlet } from './Snackbar';

const FOOTER_PADDING = 12;

interface ScreenProps {
  /** With a title, the header has a back button; without one, it shows the logo. */
  title?: string;
  headerAction?: ReactNode;
  hasHeader?: boolean;
  /** Set to false when `children` scroll by themselves; they then get no margin. */
  scrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  /** A row of actions that stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, offline banner, content, snackbar and footer. */
export function Screen({
  title,
  headerAction,
  hasHeader = true,
  scrollable = true,
  refreshControl,
  contentStyle,
  footer,
  children,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {hasHeader ? (
        <Header title={title} action={headerAction} />
      ) : (
        <View style={{ height: insets.top }} />
      )}
      {isFocused && <OfflineBanner />}
      <View style={styles.fill}>
        {scrollable ? (
          <ScrollView
            // A hardware keyboard can then scroll content that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.page + contentInset },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[styles.fill, { paddingBottom: contentInset }, contentStyle]}
          >
            {children}
          </View>
        )}
        {isFocused && <SnackbarOutlet bottomInset={contentInset} />}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: FOOTER_PADDING + bottomInset,
              backgroundColor: colors.surface,
              borderTopColor: colors.border,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.page,
    paddingTop: 16,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
  },
});
