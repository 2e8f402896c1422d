export { buildBarcodePayload, createBarcodeCache } from './barcodes';
export {
  BRAND_COLOR_NAMES,
  BRAND_COLORS,
  listBrandingImageUrls,
  resolveBranding,
  type Branding,
} from './branding';
export {
  buildDocuments,
  buildPreviewHtml,
  DOCUMENT_FORMATS,
  findCurrencyWithoutMarkup,
  hasHiddenAmounts,
  type DocumentSelection,
} from './buildDocuments';
export {
  formatFareLabel,
  formatMarkupLabel,
  formatSharedTotalLabel,
} from './priceLabels';
export {
  calculateMarkup,
  findMarkupOverridePassenger,
  hasSharedFare,
} from './pricing';
export { buildSampleTicket } from './sampleTicket';
export { buildTripSummary } from './tripSummary';
export type { DocumentSource } from './types';
