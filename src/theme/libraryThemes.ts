import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { CalendarProps } from 'react-native-calendars';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colors } from './colors';

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(
  colors: Colors,
  isDark: boolean,
): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export function createCalendarTheme(colors: Colors): CalendarProps['theme'] {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.text,
    textMonthFontSize: 16,
    textMonthFontWeight: '700',
    textSectionTitleColor: colors.secondaryText,
    textDayHeaderFontWeight: '500',
    dayTextColor: colors.text,
    textDayFontWeight: '400',
    textDisabledColor: colors.outline,
    todayTextColor: colors.primary,
    todayBackgroundColor: colors.primaryContainer,
    selectedDayTextColor: colors.onPrimary,
    selectedDayBackgroundColor: colors.primary,
    arrowColor: colors.primary,
    disabledArrowColor: colors.border,
    dotColor: colors.primary,
    indicatorColor: colors.primary,
  };
}
