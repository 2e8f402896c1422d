import type { SettingsValues, Ticket } from '../services/api/types';
import type { BarcodeCache } from './barcodes';
import type { Branding } from './branding';

/** What decides a document's prices. */
export interface PriceSource {
  ticket: Ticket;
  settings: SettingsValues;
  /** The currency of a fixed `settings.markup_value`. */
  agencyCurrency: string;
}

export interface DocumentSource extends PriceSource {
  branding: Branding;
  barcodes: BarcodeCache;
}

/** The source of one PDF. */
export interface TicketDocument {
  html: string;
  /** ASCII, unique within the ticket, with the extension: `AB12CD-RAO-ASHA.pdf`. */
  fileName: string;
  ticketNumbers: string[];
}
