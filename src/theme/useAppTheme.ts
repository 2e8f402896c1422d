import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import {
  createCalendarTheme,
  createNavigationTheme,
  createPaperTheme,
} from './libraryThemes';

export interface AppTheme {
  isDark: boolean;
  colors: Colors;
  paper: ReturnType<typeof createPaperTheme>;
  navigation: ReturnType<typeof createNavigationTheme>;
  calendar: ReturnType<typeof createCalendarTheme>;
}

function createAppTheme(colors: Colors, isDark: boolean): AppTheme {
  return {
    isDark,
    colors,
    paper: createPaperTheme(colors, isDark),
    navigation: createNavigationTheme(colors, isDark),
    calendar: createCalendarTheme(colors),
  };
}

const lightTheme = createAppTheme(lightColors, false);
const darkTheme = createAppTheme(darkColors, true);

export function useAppTheme(): AppTheme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
