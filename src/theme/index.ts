export type { Colors } from './colors';
export * from './metrics';
export { type Tone, tones } from './tones';
export { ThemeProvider, useAppTheme } from './ThemeProvider';
