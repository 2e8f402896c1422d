// Lengths within a sheet are in rem, so the root font size scales it.

export const PRINT_STYLES = `
@page { size: A4; margin: 12mm; }
html { font-size: calc(12px * var(--scale)); }
/* WebKit prints A4 at 744px, Chromium at 794px. */
@media print and (max-width: 680px) { html { font-size: calc(11.25px * var(--scale)); } }
/* Chromium clips a border that touches the page margin. */
body { padding: 0 1px; }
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
html { font-size: calc(1.36vw * var(--scale)); background: ${backdrop}; }
body { padding: 0 5vw 5vw; }
.caption { margin: 3.2vw 0 2vw; color: ${caption}; font-size: 3.3vw; font-weight: 500; }
.sheet {
  min-height: 127.3vw; padding: 5.14vw; border-radius: 0.5vw; background: #fff;
  box-shadow: 0 0.4vw 2vw rgba(0, 0, 0, 0.2);
}
`;
}
