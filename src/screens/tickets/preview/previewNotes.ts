import {
  type DocumentSelection,
  type DocumentSource,
  findCurrencyWithoutMarkup,
  hasHiddenAmounts,
} from '../../../documents';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';
import { listIssuedPassengers } from '../../../utils/passengerFlights';

interface PreviewNote {
  message: string;
  tone: Tone;
}

/** Returns what the documents of `selection` show or leave out that the user might not expect. */
export function listPreviewNotes(
  source: DocumentSource,
  selection: DocumentSelection,
): PreviewNote[] {
  const { ticket, agencyCurrency } = source;
  const issuedCount = listIssuedPassengers(ticket).length;
  if (issuedCount === 0) {
    return [];
  }
  const notes: PreviewNote[] = [];
  if (selection.format === 'dgca') {
    notes.push(
      hasHiddenAmounts(source)
        ? { message: i18n.t('preview.notes.dgcaShowsHidden'), tone: 'warning' }
        : { message: i18n.t('preview.notes.dgca'), tone: 'primary' },
    );
  }
  const currency = findCurrencyWithoutMarkup(source, selection);
  if (currency) {
    notes.push({
      message: i18n.t('preview.notes.markupOmitted', {
        agencyCurrency,
        currency,
      }),
      tone: 'warning',
    });
  }
  const count = ticket.passengers.length - issuedCount;
  if (count > 0) {
    notes.push({
      message: i18n.t('preview.notes.inactiveTickets', { count }),
      tone: 'warning',
    });
  }
  return notes;
}
