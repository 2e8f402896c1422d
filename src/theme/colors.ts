export const lightColors = {
  background: '#f8f9fa',
  surface: '#ffffff',
  /** Tracks, skeletons and the area behind a document. */
  fill: '#eceff3',
  text: '#1f2328',
  secondaryText: '#5f6670',
  border: '#e1e5e9',
  inputBorder: '#cbd2d9',
  /** The outline of a control that has no other visible edge; 3:1 on surface. */
  outline: '#8a929c',
  primary: '#1765cf',
  onPrimary: '#ffffff',
  primaryContainer: '#e8f0fe',
  success: '#18743a',
  successContainer: '#e6f6ec',
  warning: '#8a5a00',
  warningContainer: '#fff4d6',
  error: '#c62835',
  onError: '#ffffff',
  errorContainer: '#fdecee',
  /** A printed page, which is white in both themes. */
  paper: '#ffffff',
  backdrop: 'rgba(15, 20, 28, 0.5)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#121212',
  surface: '#1e1e1e',
  fill: '#2a2a2a',
  text: '#ffffff',
  secondaryText: '#b0b0b0',
  border: '#343434',
  inputBorder: '#4d4d4d',
  outline: '#757575',
  primary: '#6cb0ff',
  onPrimary: '#06203f',
  primaryContainer: '#1a3a5a',
  success: '#7bd88f',
  successContainer: '#1a3a1a',
  warning: '#ffc866',
  warningContainer: '#3a2e12',
  error: '#ff8a8a',
  onError: '#3a1a1a',
  errorContainer: '#3a1a1a',
  paper: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};
