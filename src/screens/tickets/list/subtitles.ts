import { i18n } from '../../../i18n';
import { MAX_SEARCH_RESULT_COUNT } from '../../../services/api/tickets';
import { formatAgencyDate } from '../../../utils/agencyTimes';
import type { DayList } from './useDayList';
import type { Search } from './useSearch';

export function formatDaySubtitle(dayList: DayList, today: string): string {
  const summaries = dayList.query.data ?? [];
  if (summaries.length === 0) {
    return i18n.t('tickets.subtitle.general');
  }
  const bookings = i18n.t('tickets.bookingCount', { count: summaries.length });
  if (dayList.isNotEmailedOnly) {
    const shownCount = dayList.summaries.length;
    return i18n.t('tickets.subtitle.notEmailed', { shownCount, bookings });
  }
  const tickets = i18n.t('tickets.ticketCount', {
    count: summaries.reduce((sum, summary) => sum + summary.ticket_count, 0),
  });
  return dayList.isToday
    ? i18n.t('tickets.subtitle.today', { bookings, tickets })
    : i18n.t('tickets.subtitle.earlier', {
        bookings,
        tickets,
        date: formatAgencyDate(dayList.date, today),
      });
}

export function formatSearchSubtitle({ query }: Search): string {
  const count = query.data?.length ?? 0;
  if (count === 0) {
    return i18n.t('tickets.subtitle.searching');
  }
  return count >= MAX_SEARCH_RESULT_COUNT
    ? i18n.t('tickets.search.newestOnly', { count })
    : i18n.t('tickets.search.matchCount', { count });
}
