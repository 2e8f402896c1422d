import type { Colors } from './colors';

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

/** Pairs of colour tokens with a contrast of at least 4.5:1. */
export const tones: Record<
  Tone,
  { foreground: keyof Colors; background: keyof Colors }
> = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'secondaryText', background: 'fill' },
};
