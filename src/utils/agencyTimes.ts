import moment from 'moment';

// Values in the agency's time zone are read as UTC, so the phone's time zone cannot shift them.

/** Formats "2027-01-10T09:32" as "9:32 am". */
export function formatAgencyTime(localDateTime: string): string {
  return moment.utc(localDateTime).format('h:mm a');
}

/** Formats "2027-01-10" as "10 Jan", with the year when it is not that of `today`. */
export function formatAgencyDate(localDate: string, today: string): string {
  const date = moment.utc(localDate);
  return date.format(
    date.isSame(moment.utc(today), 'year') ? 'D MMM' : 'D MMM YYYY',
  );
}

/** Formats "2027-01-10T09:32" as "10 Jan, 9:32 am". */
export function formatAgencyDateTime(
  localDateTime: string,
  today: string,
): string {
  return `${formatAgencyDate(localDateTime, today)}, ${formatAgencyTime(localDateTime)}`;
}

export function getPreviousDate(localDate: string): string {
  return moment.utc(localDate).subtract(1, 'day').format('YYYY-MM-DD');
}
