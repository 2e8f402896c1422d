import type { Toggles } from '../services/api/types';
import type { PriceSource } from './types';

/** The toggles that the DGCA format treats as on. */
const DGCA_TOGGLES = {
  show_fare: true,
  show_tax: true,
  show_gst: true,
  show_ob_fees: true,
  show_barcode: true,
  show_baggage: true,
  show_fare_rules: true,
} satisfies Partial<Toggles>;

/** Returns `source` with nothing hidden that the DGCA format must show. */
export function applyDgcaRules<Source extends PriceSource>(
  source: Source,
): Source {
  const { ticket, settings } = source;
  const passengers = ticket.passengers.map(passenger => ({
    ...passenger,
    override: passenger.override && { ...passenger.override, hide_fare: false },
  }));
  return {
    ...source,
    ticket: { ...ticket, passengers },
    settings: {
      ...settings,
      toggles: { ...settings.toggles, ...DGCA_TOGGLES },
    },
  };
}
