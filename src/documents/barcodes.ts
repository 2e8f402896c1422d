// Metro's inline requires defer the evaluation of this large module to the first encoding.
import { drawingSVG, pdf417 } from 'bwip-js/generic';

import type { Passenger, Ticket } from '../services/api/types';
import { convertToAscii } from './ascii';
import { trustHtml, type Html } from './html';

// The column count fixes the symbol's width, so a long name adds rows and the modules keep their size.
const SYMBOL_OPTIONS = {
  bcid: 'pdf417',
  columns: 5,
  eclevel: 3,
  padding: 4,
  scale: 1,
};

export interface BarcodeCache {
  getSvg(payload: string): Html;
}

/** Returns `PNR|ticket number|name|YYYY-MM-DD` in ASCII. */
export function buildBarcodePayload(
  ticket: Ticket,
  passenger: Passenger,
): string {
  const name = convertToAscii(passenger.name).replace(/\|/g, ' ');
  return [ticket.pnr, passenger.ticket_number, name, ticket.issue_date].join(
    '|',
  );
}

/** Encodes `payload` as the SVG source of a PDF417 symbol with its quiet zone. */
export function encodeBarcode(payload: string): string {
  return pdf417({ ...SYMBOL_OPTIONS, text: payload }, drawingSVG());
}

/** Encodes each payload once. The cache holds passenger data, so a screen owns it and no module does. */
export function createBarcodeCache(): BarcodeCache {
  const svgByPayload = new Map<string, Html>();
  return {
    getSvg(payload) {
      const svg =
        svgByPayload.get(payload) ?? trustHtml(encodeBarcode(payload));
      svgByPayload.set(payload, svg);
      return svg;
    },
  };
}
