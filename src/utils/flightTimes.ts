import moment from 'moment';

import type { Segment } from '../services/api/types';
import { translateLabel } from './translateLabel';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

// Airport-local values are read as UTC, so the phone's time zone cannot shift them.
function parseLocalDate(localDateTime: string): number {
  return Date.parse(`${localDateTime.slice(0, 10)}T00:00:00Z`);
}

function formatLocalDate(localDateTime: string, pattern: string): string {
  return moment.utc(parseLocalDate(localDateTime)).format(pattern);
}

/** Formats "2027-01-22T08:15" as "08:15". */
export function formatFlightTime(localDateTime: string): string {
  return localDateTime.slice(11, 16);
}

/** Formats "2027-01-22T08:15" as "Fri 22 Jan 2027", and null as "Open date". */
export function formatFlightDate(localDateTime: string | null): string {
  return localDateTime
    ? formatLocalDate(localDateTime, 'ddd D MMM YYYY')
    : translateLabel('travel.openDate');
}

/** Formats "2027-01-22T08:15" as "Fri 22 Jan". */
export function formatShortFlightDate(localDateTime: string): string {
  return formatLocalDate(localDateTime, 'ddd D MMM');
}

/** Formats "2027-01-10" as "10 Jan 2027". */
export function formatIssueDate(issueDate: string): string {
  return formatLocalDate(issueDate, 'D MMM YYYY');
}

/** Formats 140 as "2h 20m". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return translateLabel('travel.minutes', { minutes });
  }
  return minutes === 0
    ? translateLabel('travel.hours', { hours })
    : translateLabel('travel.hoursAndMinutes', { hours, minutes });
}

/** Returns "+1" or "-1" when `segment` arrives on another date, else null. */
export function formatDayMarker({ dep, arr }: Segment): string | null {
  if (!dep || !arr) {
    return null;
  }
  const dayCount =
    (parseLocalDate(arr) - parseLocalDate(dep)) / MILLISECONDS_PER_DAY;
  if (dayCount === 0) {
    return null;
  }
  return dayCount > 0 ? `+${dayCount}` : String(dayCount);
}

/** Returns the minutes between two flights that meet in one city; null when either is open. */
export function calculateGroundMinutes(
  arriving: Segment,
  departing: Segment,
): number | null {
  if (!arriving.arr || !departing.dep) {
    return null;
  }
  // Instants count a daylight saving change. An unknown airport has only its local clock.
  const milliseconds =
    arriving.arr_utc && departing.dep_utc
      ? Date.parse(departing.dep_utc) - Date.parse(arriving.arr_utc)
      : Date.parse(`${departing.dep}Z`) - Date.parse(`${arriving.arr}Z`);
  return milliseconds / MILLISECONDS_PER_MINUTE;
}
