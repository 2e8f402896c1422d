// Every length is in rem, so the root font size scales a sheet: 12px makes A4 66.17rem wide.

export const PRINT_STYLES = `
@page { size: A4; margin: 12mm; }
html { font-size: 12px; }
.sheet + .sheet { break-before: page; }
`;

const PREVIEW_COLORS = {
  light: { backdrop: '#e8eaed', caption: '#4f565f' },
  dark: { backdrop: '#121212', caption: '#b0b0b0' },
};

/** Lays sheets out as A4 paper that fills 90% of the viewport's width. */
export function buildPreviewStyles(colorScheme: 'light' | 'dark'): string {
  const { backdrop, caption } = PREVIEW_COLORS[colorScheme];
  return `
html { font-size: 1.36vw; background: ${backdrop}; }
body { padding: 0 5vw 5vw; }
.caption { margin: 2.4rem 0 1.4rem; color: ${caption}; font-size: 2.4rem; font-weight: 500; }
.sheet {
  min-height: 93.55rem; padding: 3.78rem; border-radius: 0.4rem; background: #fff;
  box-shadow: 0 0.3rem 1.4rem rgba(0, 0, 0, 0.2);
}
`;
}
