/** Months, written `YYYY-MM`. */

import {DateTime} from 'luxon';
import {splitIntoChunks} from './collections';
import {addDays, DAYS_PER_WEEK, listDates} from './slots';

const MAX_WEEKS_PER_MONTH = 6;

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return DateTime.fromISO(month, {zone: 'utc', locale: 'en-US'})
    .plus({months: monthCount})
    .toFormat('yyyy-MM');
}

/** Returns the weeks, Sunday to Saturday, that contain a day of `month`. */
export function listMonthWeeks(month: string): string[][] {
  const firstDate = `${month}-01`;
  const firstSunday = addDays(firstDate, -new Date(firstDate).getUTCDay());
  const dates = listDates(firstSunday, MAX_WEEKS_PER_MONTH * DAYS_PER_WEEK);
  return splitIntoChunks(dates, DAYS_PER_WEEK).filter(
    ([sunday]) => getMonth(sunday) <= month,
  );
}
