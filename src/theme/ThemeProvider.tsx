import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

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

const ThemeContext = createContext(lightTheme);

/** Follows the system's colour scheme, with one subscription so that all components switch together. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
