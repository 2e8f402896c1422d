import { i18n } from '../i18n';
import type { DocumentFormat } from '../services/api/types';
import type { Branding } from './branding';
import { html, trustHtml, type HtmlContent } from './html';
import { BASE_STYLES } from './styles/base';
import { FLIGHT_STYLES } from './styles/flights';
import type { DocumentSource } from './types';

const TINT_ALPHA = '10';
const CONTENT_SECURITY_POLICY = trustHtml(
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
);

// With banners, notices or a timeline, a round trip fits on one page only when it is set smaller.
// Banners on a dense format apply the scale twice.
const DENSE_SCALE = 0.9;
const DENSE_FORMATS: DocumentFormat[] = ['itinerary', 'dgca'];

function selectScale({ images }: Branding, format: DocumentFormat): number {
  const formatScale = DENSE_FORMATS.includes(format) ? DENSE_SCALE : 1;
  const hasBanner = images.headerBanner || images.footerBanner;
  return hasBanner ? formatScale * DENSE_SCALE : formatScale;
}

// A rule holds each image once, however many sheets repeat it: nine sheets with three 1 MB images
// would otherwise make 36 MB of HTML. encodeURI removes every character that could end the rule.
function buildImageStyles({ images }: Branding): string {
  return Object.entries(images)
    .map(([name, dataUri]) =>
      dataUri
        ? `img[data-image="${name}"] { content: url("${encodeURI(dataUri)}"); }`
        : '',
    )
    .join('');
}

/** Wraps `body` in a self-contained document. `mediaStyles` suit it to paper or to the screen. */
export function renderHtmlDocument(
  { ticket, settings, branding }: DocumentSource,
  format: DocumentFormat,
  mediaStyles: string,
  body: HtmlContent,
): string {
  const styles = trustHtml(
    BASE_STYLES + FLIGHT_STYLES + mediaStyles + buildImageStyles(branding),
  );
  const title = [branding.name, ticket.pnr].filter(Boolean).join(' · ');
  const variables = [
    `--brand: ${settings.brand_color}`,
    `--tint: ${settings.brand_color}${TINT_ALPHA}`,
    `--scale: ${selectScale(branding, format)}`,
  ].join('; ');
  return html`<!doctype html>
    <html lang="${i18n.language}" style="${variables}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=794" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}"
        />
        <meta
          name="format-detection"
          content="telephone=no, date=no, address=no, email=no"
        />
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
