/** A season starts on an `MM-DD` that exists in every year, so never on February 29. */

import {DateTime} from 'luxon';
import {listDates} from './slots';

const NON_LEAP_YEAR = 2001;
const MAX_DAYS_PER_MONTH = 31;

export function getNonLeapDate(monthDay: string): string {
  return `${NON_LEAP_YEAR}-${monthDay}`;
}

/** Moves `monthDay` to an adjacent month, and clamps the day to that month's length. */
export function shiftMonthDay(monthDay: string, monthCount: 1 | -1): string {
  return DateTime.fromISO(getNonLeapDate(monthDay), {
    zone: 'utc',
    locale: 'en-US',
  })
    .plus({months: monthCount})
    .toFormat('MM-dd');
}

/** Lists every `MM-DD` of the month of `monthDay`. */
export function listMonthDays(monthDay: string): string[] {
  const month = monthDay.slice(0, 2);
  return listDates(getNonLeapDate(`${month}-01`), MAX_DAYS_PER_MONTH)
    .map(date => date.slice(5))
    .filter(candidate => candidate.startsWith(month));
}
