import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  useAppTheme,
} from '../theme';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

const VERTICAL_PADDING = 6;

interface HeaderProps {
  /** With a title, the header has a back button; without one, it shows the logo. */
  title?: string;
  action?: ReactNode;
}

export function Header({ title, action }: HeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasTitle = title !== undefined;
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + VERTICAL_PADDING,
          backgroundColor: colors.surface,
          borderBottomColor: colors.border,
        },
      ]}
    >
      <View style={styles.side}>
        {hasTitle && (
          <IconButton
            filled
            icon="chevron-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {!hasTitle && <Logo size={26} />}
        <Text
          role={hasTitle ? 'heading' : undefined}
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {title ?? t('common.appName')}
        </Text>
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingBottom: VERTICAL_PADDING,
    borderBottomWidth: 1,
  },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: { flexShrink: 1 },
});
