import type { TextStyle } from 'react-native';

export const spacing = { page: 20, cardGap: 12, cardPadding: 16 } as const;

export const radius = { control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const shadows = {
  card: '0 1px 3px rgba(16, 24, 40, 0.1)',
  raised: '0 4px 16px rgba(16, 24, 40, 0.1)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
/** Limits the system's text size for text that is large already or has to stay on one line. */
export const LIMITED_FONT_SCALE = 1.2;
export const DISABLED_OPACITY = 0.45;
export const TRANSITION_DURATION_MS = 200;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;
