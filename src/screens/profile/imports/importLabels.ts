import { i18n } from '../../../i18n';
import type { ImportKey, ImportLog } from '../../../services/api/types';
import { formatAgencyDateTime } from '../../../utils/agencyTimes';

const EVENT_KINDS = ['issued', 'voided', 'refunded', 'reinstated'] as const;

/** Returns, for example, "2 tickets imported, 1 ticket voided". */
export function describeOutcome(log: ImportLog): string {
  if (log.outcome !== 'imported') {
    return i18n.t(`imports.recent.outcomes.${log.outcome}`);
  }
  return EVENT_KINDS.filter(kind => log[`${kind}_count`] > 0)
    .map(kind =>
      i18n.t(`imports.recent.${kind}`, { count: log[`${kind}_count`] }),
    )
    .join(', ');
}

/** Returns the booking, or else the file name, with the GDS, and the time on a second line. */
export function describeOrigin(log: ImportLog, today: string): string {
  const subject =
    log.booking_count > 1
      ? i18n.t('imports.recent.bookingCount', { count: log.booking_count })
      : (log.pnr ?? log.file_name);
  const source = log.format && i18n.t(`imports.recent.formats.${log.format}`);
  const file = [subject, source].filter(Boolean).join(' · ');
  return `${file}\n${formatAgencyDateTime(log.created_at_local, today)}`.trim();
}

export function describeKey(key: ImportKey, today: string): string {
  const lastUse = key.last_used_at_local
    ? i18n.t('imports.keys.lastUsed', {
        time: formatAgencyDateTime(key.last_used_at_local, today),
      })
    : i18n.t('imports.keys.neverUsed');
  return `${i18n.t('imports.keys.suffix', { suffix: key.key_suffix })}\n${lastUse}`;
}
