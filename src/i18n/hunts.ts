import {t} from 'i18next';
import type {HuntTimes} from '../domain/huntTimes';
import {formatDate, formatDateWithYear, formatTimeOfDay} from './dates';
import {joinDetails, preventLineBreaks} from './text';

/** "Today", "Nov 11", or "Nov 11, 2025" in another year. */
export function formatHuntDate(date: string, today: string): string {
  if (date === today) {
    return t('dates.today');
  }
  return today.startsWith(date.slice(0, 4))
    ? formatDate(date, 'monthDay')
    : formatDateWithYear(date);
}

/** "5:40 – 10:15 AM", or "9:00 PM – 1:00 AM next day". */
export function formatTimeRange({startTime, endTime}: HuntTimes): string {
  const [start, end] = [startTime, endTime].map(time =>
    preventLineBreaks(formatTimeOfDay(time)),
  );
  if (endTime < startTime) {
    return t('logs.overnightRange', {start, end});
  }
  const [startDigits, startPeriod] = start.split(/\s/);
  return t('logs.timeRange', {
    start: end.endsWith(startPeriod) ? startDigits : start,
    end,
  });
}

/** "Nov 11 · AM". */
export function formatHuntSlot({date, slot}: HuntTimes, today: string): string {
  return joinDetails([formatHuntDate(date, today), t(`slots.short.${slot}`)]);
}

/** "Nov 11 · AM · 5:40 – 10:15 AM". */
export function formatHuntTimes(times: HuntTimes, today: string): string {
  return joinDetails([formatHuntSlot(times, today), formatTimeRange(times)]);
}
