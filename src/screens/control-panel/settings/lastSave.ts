import { i18n } from '../../../i18n';
import type { AgencySettings } from '../../../services/api/types';
import {
  formatAgencyDateTime,
  formatAgencyTime,
} from '../../../utils/agencyTimes';

/** Returns who saved `settings` and when ("today, 9:12 am"); null before the first save. */
export function describeLastSave(
  settings: AgencySettings,
  today: string,
): { name: string; time: string } | null {
  const savedAt = settings.updated_at_local;
  if (savedAt === null) {
    return null;
  }
  return {
    name:
      settings.updated_by_name ?? i18n.t('controlPanel.lastSave.unknownName'),
    time: savedAt.startsWith(today)
      ? i18n.t('controlPanel.lastSave.today', {
          time: formatAgencyTime(savedAt),
        })
      : formatAgencyDateTime(savedAt, today),
  };
}
